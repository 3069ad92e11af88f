import { useTranslation } from 'react-i18next';

import { useStaffList } from '../../../stores/recordHooks';

export function useBarberLabel({ barberId }) {
  const { t } = useTranslation('queue');
  const staffList = useStaffList();
  return barberId ? staffList.find((staff) => staff.id === barberId)?.name : t('anyBarber');
}
