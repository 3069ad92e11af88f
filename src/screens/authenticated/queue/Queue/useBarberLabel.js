import { useTranslation } from 'react-i18next';

import { useStaffName } from '../../../../hooks/staff';

export function useBarberLabel({ barberId }) {
  const { t } = useTranslation('queue');
  const barberName = useStaffName(barberId);
  return barberId ? barberName : t('anyBarber');
}
