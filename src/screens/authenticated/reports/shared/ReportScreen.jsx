import { TwoColumns } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { useTranslation } from '../../../../i18n/useTranslation';

/** One view of the Reports tab. `viewSwitch` and the branch props come from ReportsScreen. */
export function ReportScreen({ viewSwitch, toolbar, ...screenProps }) {
  const { t } = useTranslation('reports');

  return (
    <BranchFilterScreen
      fullWidth
      title={t('title')}
      toolbar={<TwoColumns align="center" left={viewSwitch} right={toolbar} />}
      {...screenProps}
    />
  );
}
