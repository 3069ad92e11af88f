import { FormCard, MoneyField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { useTranslation } from '../../../../i18n/useTranslation';

export function BranchPricesCard({ control, branches }) {
  const { t } = useTranslation('services');

  return (
    <FormCard icon="storefront-outline" title={t('form.branchPricesTitle')}>
      {branches.map((branch) => (
        <MoneyField
          key={branch.id}
          control={control}
          name={`pricesByBranchId.${branch.id}`}
          label={t('form.branchPrice', { name: branch.name })}
          placeholder={t('form.samePrice')}
          rules={RULES.optionalAmount}
        />
      ))}
    </FormCard>
  );
}
