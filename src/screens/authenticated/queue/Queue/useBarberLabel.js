import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

export function useBarberLabel({ barberId }) {
  const { t } = useTranslation('queue');
  const barberName = useStaffName(barberId);
  return barberId ? barberName : t('anyBarber');
}
