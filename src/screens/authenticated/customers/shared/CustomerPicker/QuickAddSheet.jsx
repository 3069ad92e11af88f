import { useForm } from 'react-hook-form';

import { Button, FormError, FormSheet } from '../../../../../components';
import {
  createCustomerDraft,
  normalizeCustomerValues,
} from '../../../../../domain/customers/customers';
import { useOutboxActions } from '../../../../../hooks/sync';
import { useSubmit } from '../../../../../hooks/useSubmit';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { CustomerFields } from '../CustomerFields';

export function QuickAddSheet({ query, onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const { createCustomer } = useOutboxActions();
  const form = useForm({ defaultValues: createCustomerDraft(query) });

  const submit = useSubmit(form, async (values) => {
    onSelect(await createCustomer(normalizeCustomerValues(values)));
  });

  function getMatchAction(customer) {
    if (customer.archived) return null;
    return { label: t('picker.chooseMatch'), onPress: () => onSelect(customer) };
  }

  return (
    <FormSheet
      control={form.control}
      title={t('newCustomer')}
      onClose={onClose}
      footer={<Button label={t('picker.saveAndChoose')} onPress={submit} />}
    >
      <FormError control={form.control} />
      <CustomerFields
        autoFocus
        control={form.control}
        getMatchAction={getMatchAction}
        onSubmit={submit}
      />
    </FormSheet>
  );
}
