import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, FormError, Sheet } from '../../../../components';
import { createCustomerDraft, normalizeCustomerValues } from '../../../../domain/customers';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useOutboxActions } from '../../../../sync/syncHooks';
import { CustomerFields } from '../CustomerFields';

export function QuickAddSheet({ query, onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const { createCustomer } = useOutboxActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({ defaultValues: createCustomerDraft(query) });
  const { isDirty } = form.formState;

  const submit = useSubmit(form, async (values) => {
    onSelect(await createCustomer(normalizeCustomerValues(values)));
  });

  function getMatchAction(customer) {
    if (customer.archived) return null;
    return { label: t('picker.chooseMatch'), onPress: () => onSelect(customer) };
  }

  return (
    <>
      <Sheet
        title={t('newCustomer')}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button label={t('picker.saveAndChoose')} onPress={submit} />}
      >
        <FormError control={form.control} />
        <CustomerFields
          autoFocus
          control={form.control}
          getMatchAction={getMatchAction}
          onSubmit={submit}
        />
      </Sheet>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        icon="trash-outline"
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        cancelLabel={t('common:discard.keep')}
        confirmLabel={t('common:discard.confirm')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
