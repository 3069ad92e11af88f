import { Button, useToast } from '../../../../components';
import { useRecordArrival } from '../../../../hooks/bookings';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ArrivedButton({ booking, onArrived, ...buttonProps }) {
  const { t } = useTranslation('bookings');
  const toast = useToast();
  const recordArrival = useRecordArrival();

  async function handlePress() {
    try {
      const { name, number } = await recordArrival(booking);
      toast.showSuccess(t('queue:form.added', { name, number }));
      if (onArrived) onArrived();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Button
      icon="checkmark"
      label={t('actions.arrived')}
      accessibilityLabel={t('actions.arrivedLabel', { name: booking.name })}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
