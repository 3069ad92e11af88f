import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormCard, TextField, useToast } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import {
  createCustomerDraft,
  normalizeCustomerValues,
} from '../../../../domain/customers/customers';
import { RULES } from '../../../../domain/limits';
import { formatPhone } from '../../../../domain/phone';
import { useCustomer, useUpdateCustomer } from '../../../../hooks/customers';
import { useIsOnline, useOutboxActions } from '../../../../hooks/sync';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerFields } from '../shared/CustomerFields';
import { DeleteCustomerDialog, getRemoval } from './DeleteCustomerDialog';

function FieldsCard({ control, customerId }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  function getMatchAction(match) {
    return {
      label: t('form.viewMatch'),
      onPress: () => navigation.push('CustomerDetail', { customerId: match.id }),
    };
  }

  return (
    <FormCard>
      <CustomerFields
        control={control}
        customerId={customerId}
        autoFocus={!customerId}
        getMatchAction={getMatchAction}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        icon="cut-outline"
        rules={RULES.note}
      />
    </FormCard>
  );
}

/** Saves through the outbox, so it also works offline. */
function NewCustomerForm({ query }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const toast = useToast();
  const { createCustomer } = useOutboxActions();
  const form = useForm({ defaultValues: createCustomerDraft(query) });

  const submit = useSubmit(form, async (values) => {
    const { id, name } = await createCustomer(normalizeCustomerValues(values));
    toast.showSuccess(t('form.saved', { name }));
    navigation.replace('CustomerDetail', { customerId: id });
  });

  return (
    <FormScreen worksOffline title={t('newCustomer')} control={form.control} onSubmit={submit}>
      <FieldsCard control={form.control} />
    </FormScreen>
  );
}

function EditCustomerForm({ customerId }) {
  const { t } = useTranslation('customers');
  const closeWithToast = useCloseWithToast();
  const isOnline = useIsOnline();
  const updateCustomer = useUpdateCustomer(customerId);
  // Held in state, because a deletion removes the record before this screen closes.
  const [customer] = useState(useCustomer(customerId));
  const [isDeleting, setIsDeleting] = useState(false);
  const removal = getRemoval(customer);
  const defaultValues = {
    name: customer.name,
    phone: formatPhone(customer.phone ?? ''),
    notes: customer.notes,
  };
  const form = useForm({ defaultValues });
  const trackChanges = useChangeTracker(normalizeCustomerValues(defaultValues));

  const submit = useSubmit(form, async (values) => {
    const changes = trackChanges(normalizeCustomerValues(values));
    const { name } = await updateCustomer.mutateAsync(changes);
    closeWithToast(t('form.saved', { name }));
  });

  return (
    <FormScreen
      title={t('form.editTitle')}
      control={form.control}
      allowDiscard={isDeleting}
      onSubmit={submit}
    >
      <FieldsCard control={form.control} customerId={customerId} />
      {!customer.archived && (
        <Button
          variant="dangerSoft"
          icon={removal.icon}
          label={t(`${removal.kind}.button`)}
          disabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteCustomerDialog customer={customer} onClose={() => setIsDeleting(false)} />
      )}
    </FormScreen>
  );
}

export function CustomerFormScreen({ route }) {
  const { customerId, query } = route.params ?? {};

  return customerId ? (
    <EditCustomerForm customerId={customerId} />
  ) : (
    <NewCustomerForm query={query} />
  );
}
