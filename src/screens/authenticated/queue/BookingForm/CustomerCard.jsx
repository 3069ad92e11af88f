import { useState } from 'react';

import { Button, Card, FormCard, ListRow } from '../../../../components';
import { formatPhone } from '../../../../domain/phone';
import { listTicketServices } from '../../../../domain/queue/queue';
import { useServices } from '../../../../hooks/services';
import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerFields } from '../../customers/shared/CustomerFields';
import { CustomerPicker } from '../../customers/shared/CustomerPicker';

function useUsualLabel(usualChoices) {
  const { t } = useTranslation('bookings');
  const services = useServices();
  const barberName = useStaffName(usualChoices?.barberId);

  if (!usualChoices) return null;
  const names = listTicketServices(usualChoices, services).map(({ name }) => name);
  const values = { serviceNames: names.join(', '), barberName };
  return t(barberName ? 'form.usualWithBarber' : 'form.usual', values);
}

/** Takes either a saved `customer` or the form's `name` and `phone`. */
export function CustomerCard({ form, customer, usualChoices, opensPicker }) {
  const { t } = useTranslation('bookings');
  const usualLabel = useUsualLabel(usualChoices);
  const [isPickerOpen, setIsPickerOpen] = useState(opensPicker);
  const openPicker = () => setIsPickerOpen(true);

  function selectCustomer(nextCustomer) {
    form.setValue('customerId', nextCustomer?.id ?? null, { shouldDirty: true });
  }

  return (
    <>
      {customer ? (
        <Card rows>
          <ListRow
            name={customer.name}
            title={customer.name}
            subtitle={usualLabel ?? (customer.phone && formatPhone(customer.phone))}
            onPress={openPicker}
          />
        </Card>
      ) : (
        <FormCard>
          <CustomerFields
            control={form.control}
            phoneHint={t('form.phoneHint')}
            getMatchAction={(match) => ({
              label: t('common:choose'),
              onPress: () => selectCustomer(match),
            })}
          />
          <Button
            variant="soft"
            size="small"
            icon="search-outline"
            label={t('queue:form.chooseCustomer')}
            onPress={openPicker}
          />
        </FormCard>
      )}
      <CustomerPicker
        visible={isPickerOpen}
        noCustomerRow={{
          icon: 'create-outline',
          title: t('form.guest'),
          subtitle: t('form.guestHint'),
        }}
        onSelect={selectCustomer}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
