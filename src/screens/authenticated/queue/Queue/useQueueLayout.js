import { usePullToRefresh } from '../../../../hooks/sync';
import { useTheme } from '../../../../theme';
import { TicketBoard } from './TicketBoard';
import { BoardTicketCard, TicketCard } from './TicketCard';
import { TicketList } from './TicketList';

/** Returns the components and the `AppScreen` props of a tablet's board or a phone's list. */
export function useQueueLayout() {
  const refresh = usePullToRefresh();
  return useTheme().isTablet
    ? { Tickets: TicketBoard, Ticket: BoardTicketCard, screenProps: { fullWidth: true, refresh } }
    : { Tickets: TicketList, Ticket: TicketCard, screenProps: { scroll: false } };
}
