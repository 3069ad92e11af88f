import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PercentField, SectionCard, SwitchField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { alwaysPerformsServices } from '../../../../domain/permissions';

export function CommissionCard({ control, role, onSubmit }) {
  const { t } = useTranslation('staff');
  const performsServices = useWatch({ control, name: 'performsServices' });
  const isBarber = alwaysPerformsServices({ role });

  return (
    <SectionCard icon="cash-outline" title={t('form.commissionTitle')}>
      {!isBarber && (
        <SwitchField
          control={control}
          name="performsServices"
          label={t('form.performsServices')}
          hint={t('form.performsServicesHint')}
        />
      )}
      {(isBarber || performsServices) && (
        <PercentField
          control={control}
          name="commissionPct"
          label={t('form.commission')}
          placeholder={t('common:optional')}
          hint={t('form.commissionHint')}
          rules={RULES.optionalPercent}
          onSubmit={onSubmit}
        />
      )}
    </SectionCard>
  );
}
