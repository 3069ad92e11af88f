import { useState } from 'react';

import { useServices } from '../hooks/services';
import { useCurrentStaff, usePermission } from '../hooks/session';
import { useHasShiftSale, useOpenShift } from '../hooks/shifts';
import { useBarbers } from '../hooks/staff';

/** A shared shift is open to every Admin, including one who is away from the shop. */
function useIsSelling() {
  const staffId = useCurrentStaff().id;
  const openShift = useOpenShift();
  const hasOwnSale = useHasShiftSale(openShift?.id, staffId);
  return openShift !== null && (!openShift.isShared || hasOwnSale);
}

/** An owner who is not selling starts on Reports once the shop can sell. Others get the first tab. */
export function useInitialTabName() {
  const canViewReports = usePermission('viewReports');
  const isSelling = useIsSelling();
  const hasService = useServices().some((service) => !service.archived);
  const hasBarber = useBarbers().length > 0;
  const [startsOnReports] = useState(canViewReports && !isSelling && hasService && hasBarber);
  return startsOnReports ? 'Reports' : undefined;
}
