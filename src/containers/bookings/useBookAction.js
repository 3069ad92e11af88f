import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components';
import { usePermission } from '../../hooks/session';
import { useIsOnline } from '../../hooks/sync';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme';

/** Returns the action whose `onPress(params)` opens a new booking, or null for a barber. */
export function useBookAction(defaultParams) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { isTablet } = useTheme();

  function openForm(params) {
    if (isOnline) navigation.navigate('BookingForm', { ...defaultParams, ...params });
    else toast.showInfo(t('needsConnection'));
  }

  // On a tablet, Queue shows this action beside Add, which has the plus sign.
  const icon = isTablet ? 'calendar-outline' : 'add';
  const action = { label: t('actions.book'), icon, onPress: openForm };
  return usePermission('manageBookings') ? action : null;
}
