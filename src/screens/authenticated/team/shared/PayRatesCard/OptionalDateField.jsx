import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, DateField } from '../../../../../components';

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
