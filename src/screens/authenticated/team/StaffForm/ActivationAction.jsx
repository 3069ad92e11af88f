import { useTranslation } from 'react-i18next';

import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useSaveStaff } from '../../../../hooks/staff';

const ACTION_STYLES = {
  deactivate: { icon: 'person-remove-outline', tone: 'danger' },
  reactivate: { icon: 'person-add-outline', tone: 'primary' },
};

export function ActivationAction({ staff: { id, name, active } }) {
  const actionName = active ? 'deactivate' : 'reactivate';
  const { t } = useTranslation('staff');
  const closeWithToast = useCloseWithToast();
  const saveStaff = useSaveStaff(id);

  async function handleConfirm() {
    await saveStaff.mutateAsync({ active: !active });
    closeWithToast(t(`${actionName}.done`, { name }));
  }

  return (
    <ConfirmedAction
      key={actionName}
      {...ACTION_STYLES[actionName]}
      label={t(`${actionName}.button`)}
      title={t(`${actionName}.title`, { name })}
      message={t(`${actionName}.message`)}
      onConfirm={handleConfirm}
    />
  );
}
