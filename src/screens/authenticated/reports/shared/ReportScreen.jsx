import { useTranslation } from 'react-i18next';

import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';

/** One view of the Reports tab. `viewSwitch` and the branch props come from ReportsScreen. */
export function ReportScreen({ viewSwitch, toolbar, ...screenProps }) {
  const { t } = useTranslation('reports');

  return (
    <BranchFilterScreen
      title={t('title')}
      toolbar={
        <>
          {viewSwitch}
          {toolbar}
        </>
      }
      {...screenProps}
    />
  );
}
