import { useForm } from 'react-hook-form';

import { TextField, useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { hasPermission } from '../../../../domain/permissions';
import { isValidPin, PIN_LENGTH } from '../../../../domain/team/pins';
import { useDeletePin, useSetPin } from '../../../../hooks/devices';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function PinSheet({ staff, hasPin, onClose }) {
  const { t } = useTranslation('counter');
  const toast = useToast();
  const setPin = useSetPin(staff.id);
  const deletePin = useDeletePin(staff.id);
  const form = useForm({ defaultValues: { pin: '' } });
  const { name } = staff;

  const submit = useSubmit(form, async ({ pin }) => {
    await setPin.mutateAsync(pin);
    toast.showSuccess(t('pins.saved', { name }));
    onClose();
  });

  async function removePin() {
    await deletePin.mutateAsync();
    toast.showSuccess(t('pins.removed', { name }));
    onClose();
  }

  return (
    <SaveSheet
      title={t('pins.sheetTitle', { name })}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="pin"
        label={t('pins.newPin')}
        hint={t(hasPermission(staff, 'sell') ? 'pins.cashierHint' : 'pins.barberHint')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="off"
        maxLength={PIN_LENGTH}
        rules={{ validate: (pin) => isValidPin(pin) || t('pins.invalid', { length: PIN_LENGTH }) }}
        onSubmit={submit}
      />
      {hasPin && (
        <ConfirmedAction
          tone="danger"
          icon="trash-outline"
          label={t('pins.remove')}
          title={t('pins.removeTitle', { name })}
          message={t('pins.removeMessage')}
          onConfirm={removePin}
        />
      )}
    </SaveSheet>
  );
}
