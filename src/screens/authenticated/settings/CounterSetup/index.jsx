import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog, FormCard, Notice, QueryState, SwitchField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { canSellInBranch, canWorkInBranch } from '../../../../domain/team/staffBranches';
import { useActiveBranch, useSaveBranch } from '../../../../hooks/branches';
import { useCounterActions, usePinHolderIds } from '../../../../hooks/devices';
import { useStaffList } from '../../../../hooks/staff';
import { useUnsentEntriesOutsideBranch } from '../../../../hooks/sync';
import { useNewRecordId } from '../../../../hooks/useNewRecordId';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DeviceFields } from '../shared/DeviceFields';
import { PinsCard } from '../shared/PinsCard';

const DEFAULT_IDLE_LOCK_MINUTES = 5;

/** Turns this device into a counter of the active branch. */
export function CounterSetupScreen() {
  const { t } = useTranslation('counter');
  const branch = useActiveBranch();
  const staffList = useStaffList().filter((staff) => canWorkInBranch(staff, branch.id));
  const pinsQuery = usePinHolderIds();
  // A counter sends the unsent entries of its own branch, but could never send these.
  const otherBranchEntries = useUnsentEntriesOutsideBranch(branch.id);
  const deviceId = useNewRecordId();
  const saveBranch = useSaveBranch(branch.id);
  const { becomeCounter } = useCounterActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    defaultValues: {
      name: t('setup.defaultName'),
      idleLockMinutes: DEFAULT_IDLE_LOCK_MINUTES,
      sharedDrawer: true,
    },
  });
  const { control } = form;

  function findBlockingMessage() {
    if (otherBranchEntries.length > 0) return t('setup.otherBranchEntries');
    const sellers = staffList.filter((staff) => canSellInBranch(staff, branch.id));
    return sellers.some(({ id }) => pinsQuery.data?.includes(id)) ? null : t('setup.pinRequired');
  }

  const submit = useSubmit(form, () => {
    const message = findBlockingMessage();
    if (message) form.setError('root.submission', { message });
    else setIsConfirming(true);
  });

  async function convertDevice() {
    const { sharedDrawer, ...settings } = form.getValues();
    if (sharedDrawer !== branch.sharedDrawer) await saveBranch.mutateAsync({ sharedDrawer });
    await becomeCounter({ id: deviceId, ...settings });
  }

  return (
    <FormScreen
      title={t('setup.title')}
      control={control}
      submitLabel={t('setup.submit')}
      onSubmit={submit}
    >
      <Notice icon="calculator-outline" message={t('setup.message', { branch: branch.name })} />
      <FormCard>
        <DeviceFields control={control} />
        <SwitchField
          control={control}
          name="sharedDrawer"
          label={t('setup.sharedDrawer')}
          hint={t('setup.sharedDrawerHint')}
        />
      </FormCard>
      <QueryState query={pinsQuery}>
        {(pinHolderIds) => <PinsCard staffList={staffList} pinHolderIds={pinHolderIds} />}
      </QueryState>
      <ConfirmDialog
        visible={isConfirming}
        tone="primary"
        icon="calculator-outline"
        title={t('setup.confirmTitle', { branch: branch.name })}
        message={t('setup.confirmMessage')}
        confirmLabel={t('setup.confirm')}
        onConfirm={convertDevice}
        onClose={() => setIsConfirming(false)}
      />
    </FormScreen>
  );
}
