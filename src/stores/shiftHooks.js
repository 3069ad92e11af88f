import { useMemo } from 'react';

import { useShift } from '../api/shifts';
import { buildLocalShiftDetail } from '../domain/shiftSummary';
import { useLocalShift, useReviews, useShiftCashMovements, useShiftSales } from './recordHooks';

/** Returns the shift with its summary, or null if it is not on this device. */
export function useLocalShiftDetail(shiftId) {
  const shift = useLocalShift(shiftId);
  const sales = useShiftSales(shiftId);
  const cashMovements = useShiftCashMovements(shiftId);
  const reviews = useReviews();
  return useMemo(
    () => shift && buildLocalShiftDetail({ shift, sales, cashMovements, reviews }),
    [shift, sales, cashMovements, reviews],
  );
}

/**
 * Returns a query result for any shift. Until the user's own shift is closed on the server, `data`
 * comes from the device, which also holds the outbox. Afterwards the server adds its adjustments.
 */
export function useShiftDetail(shiftId) {
  const localShift = useLocalShiftDetail(shiftId);
  const isServerComplete =
    !localShift || (localShift.status === 'closed' && localShift.syncStatus === 'synced');
  const { data, error, refetch } = useShift(localShift?.id ?? shiftId, {
    enabled: isServerComplete,
  });

  if (!isServerComplete) return { data: localShift };
  // A cached response may predate the close.
  return { data: data?.status === 'closed' ? data : (localShift ?? data), error, refetch };
}
