import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RULES } from '../../domain/limits';
import { Column } from '../atoms/Column/Column';
import { ChipRow } from '../molecules/ChipRow/ChipRow';
import { TextField } from './textFields';

/** A required text, which a tap on one of the `suggestions` fills in. */
export function ReasonField({ form, name, suggestions = [], ...fieldProps }) {
  const { control, setValue } = form;
  const value = useWatch({ control, name });

  function selectSuggestion(text) {
    Keyboard.dismiss();
    setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name={name}
        icon="create-outline"
        rules={RULES.reason}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow
          wrap
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={value}
          onChange={selectSuggestion}
        />
      )}
    </Column>
  );
}
