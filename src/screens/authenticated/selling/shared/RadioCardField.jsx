import { useController } from 'react-hook-form';

import { FieldFrame, RadioRow, SectionCard } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

/** A required choice. Each of `options` has a `value` and the props of its row. */
export function RadioCardField({ control, name, options, ...cardProps }) {
  const { t } = useTranslation('corrections');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => options.some((option) => option.value === value) },
  });

  return (
    <FieldFrame error={fieldState.error && t('chooseOne')}>
      <SectionCard rows {...cardProps}>
        {options.map(({ value, ...rowProps }) => (
          <RadioRow
            key={String(value)}
            {...rowProps}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </SectionCard>
    </FieldFrame>
  );
}
