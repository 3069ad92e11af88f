import { useState } from 'react';

import { Button, Card, FormCard, IconButton, ListRow, NameField } from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import { formatPhone } from '../../../../domain/phone';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerPicker } from '../../customers/shared/CustomerPicker';

/** Takes either a registered `customer` or the form's `name`. */
export function TicketCustomerCard({ control, customer, onCustomerChange }) {
  const { t } = useTranslation('queue');
  const canReadCustomers = usePermission('sell');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {customer ? (
        <Card rows>
          <ListRow
            name={customer.name}
            title={customer.name}
            subtitle={customer.phone && formatPhone(customer.phone)}
            onPress={openPicker}
            action={
              <IconButton
                icon="close"
                tone="neutral"
                accessibilityLabel={t('form.removeCustomer')}
                onPress={() => onCustomerChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <FormCard>
          <NameField
            control={control}
            name="name"
            label={t('form.name')}
            rules={{ maxLength: LIMITS.maxNameLength }}
            placeholder={t('form.namePlaceholder')}
          />
          {canReadCustomers && (
            <Button
              variant="soft"
              size="small"
              icon="search-outline"
              label={t('form.chooseCustomer')}
              onPress={openPicker}
            />
          )}
        </FormCard>
      )}
      <CustomerPicker
        visible={isPickerOpen}
        onSelect={onCustomerChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
