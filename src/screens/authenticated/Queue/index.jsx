import { useNow } from '../../../hooks/useNow';
import { useQueueTickets } from '../../../stores/recordHooks';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { useWaitEstimates } from '../shared/team/useWaitEstimates';
import { BarberQueue } from './BarberQueue';
import { CashierQueue } from './CashierQueue';

const QUEUES_BY_ROLE = { admin: CashierQueue, cashier: CashierQueue, barber: BarberQueue };

export function QueueScreen() {
  const Queue = QUEUES_BY_ROLE[useCurrentStaff().role];
  const tickets = useQueueTickets();
  const estimates = useWaitEstimates(tickets);
  const now = useNow();

  return <Queue tickets={tickets} estimates={estimates} now={now} />;
}
