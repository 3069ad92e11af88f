import { useWatch } from 'react-hook-form';

import { ChipRow, ChoiceField, Column, FormCard, TextField } from '../../../../components';
import { DuplicateNameNotice } from '../../../../containers/forms/DuplicateNameNotice';
import { LIMITS, RULES } from '../../../../domain/limits';
import { useServices } from '../../../../hooks/services';
import { useTranslation } from '../../../../i18n/useTranslation';

const TYPE_ICONS = { service: 'cut-outline', product: 'cube-outline' };

export function DetailsCard({ form: { control, setValue }, type, categories, serviceId }) {
  const { t } = useTranslation('services');
  const services = useServices();
  const category = useWatch({ control, name: 'category' });
  const typeOptions = Object.entries(TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`form.${value}.type`),
  }));

  return (
    <FormCard>
      <ChoiceField control={control} name="type" variant="segments" options={typeOptions} />
      <TextField
        control={control}
        name="name"
        label={t('common:name')}
        placeholder={t(`form.${type}.namePlaceholder`)}
        icon={TYPE_ICONS[type]}
        rules={RULES.name}
      />
      <DuplicateNameNotice
        control={control}
        records={services}
        recordId={serviceId}
        namespace="services"
      />
      <Column gap="sm">
        <TextField
          control={control}
          name="category"
          label={t('form.category')}
          placeholder={t('common:optional')}
          icon="pricetag-outline"
          rules={{ maxLength: LIMITS.maxNameLength }}
        />
        {categories.length > 0 && (
          <ChipRow
            options={categories.map((value) => ({ value, label: value }))}
            value={category}
            onChange={(value) => setValue('category', value, { shouldDirty: true })}
          />
        )}
      </Column>
    </FormCard>
  );
}
