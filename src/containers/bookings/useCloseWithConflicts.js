import { useNavigation } from '@react-navigation/native';

import { useConflictCheck } from '../../hooks/bookings';
import { useCloseWithToast } from '../forms/useCloseWithToast';

/** Like `useCloseWithToast`, but then lists the bookings matching `filter` that no longer fit. */
export function useCloseWithConflicts(filter) {
  const navigation = useNavigation();
  const closeWithToast = useCloseWithToast();
  const checkConflicts = useConflictCheck();

  return async function closeWithConflicts(message) {
    const showsConflicts = (await checkConflicts(filter)) && navigation.isFocused();
    closeWithToast(message);
    if (showsConflicts) navigation.navigate('AffectedBookings', filter);
  };
}
