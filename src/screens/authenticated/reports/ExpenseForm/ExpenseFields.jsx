import {
  ChoiceField,
  DateField,
  FormCard,
  MoneyField,
  SwitchField,
  TextField,
} from '../../../../components';
import { ENUMS } from '../../../../domain/enums';
import { RULES } from '../../../../domain/limits';
import { useSortedBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listCategoryOptions } from '../shared/expenses';

export function ExpenseFields({ control, hasFixedDate }) {
  const { t } = useTranslation('profit');
  const branches = useSortedBranches();
  const branchOptions = [
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('form.wholeBusiness') },
  ];

  return (
    <>
      <FormCard>
        <MoneyField
          large
          control={control}
          name="amount"
          label={t('form.amount')}
          placeholder="0"
          rules={RULES.positiveAmount}
        />
        <ChoiceField
          control={control}
          name="category"
          label={t('form.category')}
          hint={t('form.categoryHint')}
          options={listCategoryOptions(ENUMS.ExpenseCategory, t)}
          rules={RULES.required}
        />
        <TextField
          control={control}
          name="note"
          icon="create-outline"
          label={t('common:note')}
          placeholder={t('common:optional')}
          rules={RULES.note}
        />
      </FormCard>
      <FormCard>
        {branches.length > 1 && (
          <ChoiceField
            control={control}
            name="branchId"
            label={t('common:branch')}
            options={branchOptions}
          />
        )}
        {!hasFixedDate && (
          <DateField control={control} name="date" label={t('form.date')} rules={RULES.required} />
        )}
        <SwitchField
          control={control}
          name="repeatsMonthly"
          label={t('form.repeats')}
          hint={t('form.repeatsHint')}
        />
      </FormCard>
    </>
  );
}
