import { useWatch } from 'react-hook-form';

import { NameField, Notice, TextField } from '../../../../components';
import { findCustomerByPhone } from '../../../../domain/customers/customers';
import { normalizePhone } from '../../../../domain/phone';
import { useCustomers } from '../../../../hooks/customers';
import { useTranslation } from '../../../../i18n/useTranslation';

/**
 * The name and phone fields. If another customer has the phone, a notice names them and offers
 * `getMatchAction(customer)`. A match does not block saving, because families share a phone.
 */
export function CustomerFields({
  control,
  customerId,
  autoFocus,
  phoneHint,
  getMatchAction,
  onSubmit,
}) {
  const { t } = useTranslation('customers');
  const phoneText = useWatch({ control, name: 'phone' });
  const match = findCustomerByPhone(useCustomers(), phoneText, customerId);

  function validatePhone(text) {
    return text.trim() === '' || normalizePhone(text) !== null || t('form.invalidPhone');
  }

  return (
    <>
      <NameField
        control={control}
        name="name"

        autoFocus={autoFocus}

        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label={t('form.phone')}
        hint={phoneHint ?? t('form.phoneHint')}
        placeholder="08…"
        icon="call-outline"
        rules={{ validate: validatePhone }}
        inputMode="tel"
        autoComplete="off"
        onSubmit={onSubmit}
      />
      {match && (
        <Notice
          tone="warning"
          icon="people-outline"
          title={t('form.phoneMatch', { name: match.name })}
          message={t(match.archived ? 'form.archivedPhoneMatchHint' : 'form.phoneMatchHint')}
          action={getMatchAction(match)}
        />
      )}
    </>
  );
}
