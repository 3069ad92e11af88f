import { useNavigation } from '@react-navigation/native';

import { useOpenShift } from '../../../../hooks/shifts';
import { useHasDailyPaidStaff } from '../../../../hooks/wages';

/** Returns a function that opens the count, or first Pay barbers if the user's drawer pays wages. */
export function useStartClosing() {
  const navigation = useNavigation();
  const openShift = useOpenShift();
  const hasDailyPaidStaff = useHasDailyPaidStaff(openShift?.branchId);

  return function startClosing(shiftId) {
    const paysWages = hasDailyPaidStaff && shiftId === openShift.id;
    navigation.navigate(paysWages ? 'PayBarbers' : 'CloseShift', { shiftId });
  };
}
