import { ADMIN, BARBER, buildQueueTicket, buildStaff, CASHIER } from './builders';

export const SECOND_BARBER = buildStaff({ name: 'Rizky' });
export const STAFF_WITH_TWO_BARBERS = [ADMIN, CASHIER, BARBER, SECOND_BARBER];

/** Returns a ticket that has every timestamp, so that it is valid in any status. */
export function buildTicket(fields) {
  const now = new Date().toISOString();
  return buildQueueTicket({ calledAt: now, startedAt: now, finishedAt: now, ...fields });
}
