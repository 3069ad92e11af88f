import { useWatch } from 'react-hook-form';

import { PercentField, SectionCard, SwitchField } from '../../../../components';
import { LIMITS, RULES } from '../../../../domain/limits';
import { alwaysPerformsServices } from '../../../../domain/permissions';
import { useTranslation } from '../../../../i18n/useTranslation';
import { OverrideExample } from './OverrideExample';

export function CommissionCard({ control, role, onSubmit }) {
  const { t } = useTranslation('staff');
  const [performsServices, commissionPct, overrideAppliesToProducts] = useWatch({
    control,
    name: ['performsServices', 'commissionPct', 'overrideAppliesToProducts'],
  });
  const isBarber = alwaysPerformsServices({ role });
  const earnsCommission = isBarber || performsServices;
  const hasOverride = earnsCommission && commissionPct !== null;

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
      {earnsCommission && (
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
      {hasOverride && (
        <SwitchField
          control={control}
          name="overrideAppliesToProducts"
          label={t('form.overrideProducts')}
          hint={t('form.overrideProductsHint')}
        />
      )}
      {hasOverride && commissionPct <= LIMITS.maxPercent && (
        <OverrideExample terms={{ commissionPct, overrideAppliesToProducts }} />
      )}
    </SectionCard>
  );
}
