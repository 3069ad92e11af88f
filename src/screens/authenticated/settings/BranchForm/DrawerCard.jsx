import { useWatch } from 'react-hook-form';

import { FormCard, Notice, SwitchField } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

export function DrawerCard({ control, branch }) {
  const { t } = useTranslation('branches');
  const isShared = useWatch({ control, name: 'sharedDrawer' });
  const isChanged = Boolean(branch) && isShared !== branch.sharedDrawer;

  return (
    <FormCard>
      <SwitchField
        control={control}
        name="sharedDrawer"
        label={t('drawer.label')}
        hint={t('drawer.hint')}
      />
      {isChanged && <Notice message={t(isShared ? 'drawer.turningOn' : 'drawer.turningOff')} />}
    </FormCard>
  );
}
