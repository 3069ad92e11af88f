import { useController } from 'react-hook-form';

import { Button, Column, DateField } from '../../../../../components';
import { useTranslation } from '../../../../../i18n/useTranslation';

export function OptionalDateField({ control, name, label, ...fieldProps }) {
  const { t } = useTranslation('payroll');
  const { field } = useController({ control, name });

  return (
    <Column gap="sm">
      <DateField control={control} name={name} label={label} {...fieldProps} />
      {field.value !== null && (
        <Button
          size="small"
          variant="soft"
          label={t('settings.clearDate')}
          accessibilityLabel={`${t('settings.clearDate')}: ${label}`}
          onPress={() => {
            field.onChange(null);
          }}
        />
      )}
    </Column>
  );
}
