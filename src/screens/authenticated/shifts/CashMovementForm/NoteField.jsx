import { useWatch } from 'react-hook-form';

import { ReasonField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { useReasonSuggestions } from '../../../../hooks/useReasonSuggestions';
import { useTranslation } from '../../../../i18n/useTranslation';

/** An expense must say what it was for. The other categories speak for themselves. */
export function NoteField({ form, onSubmit }) {
  const { t } = useTranslation('activity');
  const reasons = useReasonSuggestions('expense');
  const isExpense = useWatch({ control: form.control, name: 'category' }) === 'expense';

  function validateNote(note, { category }) {
    return category !== 'expense' || note.trim() !== '' || t('expenseNote.required');
  }

  return (
    <ReasonField
      form={form}
      name="note"
      label={t('common:note')}
      placeholder={t(isExpense ? 'expenseNote.placeholder' : 'common:optional')}
      suggestions={isExpense ? reasons : []}
      rules={{ ...RULES.note, validate: validateNote }}
      onSubmit={onSubmit}
    />
  );
}
