import { FormCard, NameField, TextField } from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BANK_FIELD_NAMES } from './formValues';

const ACCOUNT_NUMBER_PATTERN = new RegExp(`^\\d{1,${LIMITS.maxAccountNumberLength}}$`);

const isBlank = (text) => text.trim() === '';

/** The account is optional, but a part of one is of no use to a customer. */
function isFilledOrUnused(text, values) {
  return !isBlank(text) || BANK_FIELD_NAMES.every((name) => isBlank(values[name]));
}

export function BankCard({ control, onSubmit }) {
  const { t } = useTranslation('pictures');

  function validateAccountNumber(text) {
    const digits = text.replace(/[\s.-]/g, '');
    if (isBlank(text) || ACCOUNT_NUMBER_PATTERN.test(digits)) return true;
    return t('bank.invalidNumber', { limit: LIMITS.maxAccountNumberLength });
  }

  return (
    <FormCard title={t('bank.title')} icon="swap-horizontal-outline">
      <NameField
        control={control}
        name="bankName"
        label={t('bank.name')}
        placeholder={t('bank.namePlaceholder')}
        icon="business-outline"
        rules={{ maxLength: LIMITS.maxNameLength, validate: { required: isFilledOrUnused } }}
      />
      <TextField
        control={control}
        name="bankAccountNumber"
        label={t('bank.number')}
        icon="card-outline"
        inputMode="numeric"
        rules={{ validate: { required: isFilledOrUnused, accountNumber: validateAccountNumber } }}
      />
      <NameField
        control={control}
        name="bankAccountHolder"
        label={t('bank.holderName')}
        placeholder={t('common:optional')}
        hint={t('bank.hint')}
        rules={{ maxLength: LIMITS.maxNameLength }}
        onSubmit={onSubmit}
      />
    </FormCard>
  );
}
