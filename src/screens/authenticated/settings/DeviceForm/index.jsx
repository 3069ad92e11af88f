import { useForm } from 'react-hook-form';

import { FormCard, Notice } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { useRevokeDevice, useSaveDevice } from '../../../../hooks/devices';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DeviceFields } from '../shared/DeviceFields';

export function DeviceFormScreen({ route }) {
  const { t } = useTranslation('counter');
  const { id, branchId, name, idleLockMinutes, unsentCount } = route.params.device;
  const subtitle = useBranchSubtitle(branchId);
  const closeWithToast = useCloseWithToast();
  const saveDevice = useSaveDevice(id, { name, idleLockMinutes });
  const revokeDevice = useRevokeDevice(id);
  const form = useForm({ defaultValues: { name, idleLockMinutes } });

  const submit = useSubmit(form, async (values) => {
    await saveDevice.mutateAsync(values);
    closeWithToast(t('form.saved'));
  });

  async function removeDevice() {
    await revokeDevice.mutateAsync();
    closeWithToast(t('revoke.done', { name }));
  }

  return (
    <FormScreen
      title={t('form.title')}
      subtitle={subtitle}
      control={form.control}
      allowDiscard={revokeDevice.isPending || revokeDevice.isSuccess}
      onSubmit={submit}
    >
      <FormCard>
        <DeviceFields control={form.control} />
      </FormCard>
      <ConfirmedAction
        tone="danger"
        icon="trash-outline"
        label={t('revoke.action')}
        title={t('revoke.title', { name })}
        message={t('revoke.message')}
        onConfirm={removeDevice}
      >
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('revoke.unsent', { count: unsentCount })} />
        )}
      </ConfirmedAction>
    </FormScreen>
  );
}
