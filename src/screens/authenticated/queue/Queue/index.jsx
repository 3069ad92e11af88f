import { useQueueTickets } from '../../../../hooks/queue';
import { usePermission } from '../../../../hooks/session';
import { useNow } from '../../../../hooks/useNow';
import { useWaitEstimates } from '../shared/useWaitEstimates';
import { BarberQueue } from './BarberQueue';
import { CashierQueue } from './CashierQueue';

export function QueueScreen() {
  const Queue = usePermission('manageQueue') ? CashierQueue : BarberQueue;
  const tickets = useQueueTickets();
  const estimates = useWaitEstimates(tickets);
  const now = useNow();

  return <Queue tickets={tickets} estimates={estimates} now={now} />;
}
