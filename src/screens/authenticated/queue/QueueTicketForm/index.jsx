import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCustomer } from '../../../../hooks/customers';
import { useCreateTicket } from '../../../../hooks/queue';
import { useSubmit } from '../../../../hooks/useSubmit';
import { TicketChoicesCard } from './TicketChoicesCard';
import { TicketCustomerCard } from './TicketCustomerCard';

export function QueueTicketFormScreen({ navigation, route }) {
  const { t } = useTranslation('queue');
  const toast = useToast();
  const branchId = useActiveBranch().id;
  const createTicket = useCreateTicket();
  const form = useForm({
    defaultValues: {
      name: '',
      customerId: route.params?.customerId ?? null,
      barberId: null,
      serviceIds: [],
    },
  });
  const customer = useCustomer(useWatch({ control: form.control, name: 'customerId' }));

  function changeCustomer(nextCustomer) {
    form.setValue('customerId', nextCustomer?.id ?? null, { shouldDirty: true });
    form.clearErrors('name');
  }

  const submit = useSubmit(form, async (values) => {
    const ticket = await createTicket.mutateAsync({
      ...values,
      branchId,
      customerId: customer?.id ?? null,
      name: customer?.name ?? values.name,
    });
    toast.showSuccess(t('form.added', { name: ticket.name, number: ticket.number }));
    // The user may have left during the request.
    if (navigation.isFocused()) navigation.popTo('Home', { screen: 'Queue' });
  });

  return (
    <FormScreen
      title={t('form.title')}
      control={form.control}
      submitLabel={t('form.submit')}
      onSubmit={submit}
    >
      <TicketCustomerCard
        control={form.control}
        customer={customer}
        onCustomerChange={changeCustomer}
      />
      <TicketChoicesCard control={form.control} />
    </FormScreen>
  );
}
