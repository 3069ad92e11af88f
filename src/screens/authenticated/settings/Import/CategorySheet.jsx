import { useForm } from 'react-hook-form';

import { Button, ChoiceField, FormSheet, PercentField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { useTranslation } from '../../../../i18n/useTranslation';

const ITEM_TYPES = ['service', 'product'];

export function CategorySheet({ category, setting, onSave, onClose }) {
  const { t } = useTranslation('imports');
  const { control, handleSubmit } = useForm({ defaultValues: setting });

  const submit = handleSubmit((values) => {
    onSave(values);
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={category.name || t('categories.unnamed')}
      subtitle={t('categories.hint')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={submit} />}
    >
      {category.untypedCount > 0 && (
        <ChoiceField
          control={control}
          name="type"
          variant="segments"
          label={t('fields.type')}
          options={ITEM_TYPES.map((value) => ({ value, label: t(value) }))}
        />
      )}
      {category.noCommissionCount > 0 && (
        <PercentField
          control={control}
          name="commissionPct"
          rules={RULES.optionalPercent}
          label={t('fields.commission_pct')}
          onSubmit={submit}
        />
      )}
    </FormSheet>
  );
}
