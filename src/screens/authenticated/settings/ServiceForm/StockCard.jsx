import { useWatch } from 'react-hook-form';

import { IntegerField, SectionCard, SwitchField } from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../../i18n/useTranslation';

const THRESHOLD_RULES = { required: true, max: LIMITS.maxLowStockThreshold };

export function StockCard({ control, onSubmit }) {
  const { t } = useTranslation('services');
  const trackStock = useWatch({ control, name: 'trackStock' });

  return (
    <SectionCard icon="cube-outline" title={t('form.stockTitle')}>
      <SwitchField
        control={control}
        name="trackStock"
        label={t('form.trackStock')}
        hint={t('form.trackStockHint')}
      />
      {trackStock && (
        <IntegerField
          control={control}
          name="lowStockThreshold"
          label={t('form.lowStockThreshold')}
          suffix={t('form.lowStockSuffix')}
          hint={t('form.lowStockHint')}
          rules={THRESHOLD_RULES}
          onSubmit={onSubmit}
        />
      )}
    </SectionCard>
  );
}
