import { useForm, useWatch } from 'react-hook-form';

import { DiscardGuard, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useCustomer } from '../../../../hooks/customers';
import { useCreateTicket } from '../../../../hooks/queue';
import { useNewRecordId } from '../../../../hooks/useNewRecordId';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TicketChoicesCard } from './TicketChoicesCard';
import { TicketCustomerCard } from './TicketCustomerCard';
import { TicketFooter } from './TicketFooter';

export function QueueTicketFormScreen({ navigation, route }) {
  const { t } = useTranslation('queue');
  const toast = useToast();
  const createTicket = useCreateTicket();
  const id = useNewRecordId();
  const form = useForm({
    defaultValues: {
      name: '',
      customerId: route.params?.customerId ?? null,
      barberId: null,
      serviceIds: [],
      startsNow: false,
    },
  });
  const customer = useCustomer(useWatch({ control: form.control, name: 'customerId' }));

  function changeCustomer(nextCustomer) {
    form.setValue('customerId', nextCustomer?.id ?? null, { shouldDirty: true });
    form.clearErrors('name');
  }

  const submit = useSubmit(form, async (values) => {
    const ticket = await createTicket({
      ...values,
      id,
      customerId: customer?.id ?? null,
      name: customer?.name ?? (values.name.trim() || t('walkIn')),
    });
    toast.showSuccess(t('form.added', { name: ticket.name, number: ticket.number }));
    navigation.popTo('Home', { screen: 'Queue' });
  });

  function addTicket() {
    form.setValue('startsNow', false);
    return submit();
  }

  function startTicket(barberId) {
    form.setValue('startsNow', true);
    form.setValue('barberId', barberId);
    return submit();
  }

  return (
    <AppScreen
      title={t('form.title')}
      footer={<TicketFooter control={form.control} onAdd={addTicket} onStart={startTicket} />}
    >
      <DiscardGuard control={form.control} />
      <TicketCustomerCard
        control={form.control}
        customer={customer}
        onCustomerChange={changeCustomer}
      />
      <TicketChoicesCard control={form.control} />
    </AppScreen>
  );
}
