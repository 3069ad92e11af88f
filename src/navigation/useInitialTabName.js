import { useState } from 'react';

import { useServices } from '../hooks/services';
import { usePermission } from '../hooks/session';
import { useOpenShift } from '../hooks/shifts';
import { useBarbers } from '../hooks/staff';

/** An owner who is not selling starts on Reports once the shop can sell. Others get the first tab. */
export function useInitialTabName() {
  const canViewReports = usePermission('viewReports');
  const openShift = useOpenShift();
  const hasService = useServices().some((service) => !service.archived);
  const hasBarber = useBarbers().length > 0;
  const [startsOnReports] = useState(canViewReports && !openShift && hasService && hasBarber);
  return startsOnReports ? 'Reports' : undefined;
}
