import { useState } from 'react';

import { useCloseWithConflicts } from '../../../../containers/bookings/useCloseWithConflicts';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { useSaveStaff } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AccessLossNotices } from './AccessLossNotices';
import { useAccessCheck } from './useAccessCheck';

const ACTION_STYLES = {
  deactivate: { icon: 'person-remove-outline', tone: 'danger' },
  reactivate: { icon: 'person-add-outline', tone: 'primary' },
};

export function ActivationAction({ staff }) {
  const { id, name, active } = staff;
  const actionName = active ? 'deactivate' : 'reactivate';
  const { t } = useTranslation('staff');
  const closeWithConflicts = useCloseWithConflicts({ barberId: id });
  const saveStaff = useSaveStaff(id);
  const findAccessLoss = useAccessCheck();
  const [accessLoss, setAccessLoss] = useState(null);

  async function checkAccess() {
    setAccessLoss(active ? await findAccessLoss(staff, { active: false }) : null);
  }

  async function handleConfirm() {
    await saveStaff.mutateAsync({ active: !active });
    await closeWithConflicts(t(`${actionName}.done`, { name }));
  }

  return (
    <ConfirmedAction
      key={actionName}
      {...ACTION_STYLES[actionName]}
      label={t(`${actionName}.button`)}
      title={t(`${actionName}.title`, { name })}
      message={t(`${actionName}.message`)}
      onPrepare={checkAccess}
      onConfirm={handleConfirm}
    >
      {accessLoss && <AccessLossNotices {...accessLoss} />}
    </ConfirmedAction>
  );
}
