import { ListRow, Pill } from '../../components';
import { joinDetails } from '../../domain/text';
import { useActiveBranch } from '../../hooks/branches';
import { useBookingLabels } from './useBookingLabels';

/** `pill` replaces the status. `hideName` is for the list of one customer. */
export function BookingRow({ booking, pill, hideName, onPress }) {
  const labels = useBookingLabels(booking);
  const isOtherBranch = useActiveBranch().id !== booking.branchId;
  const start = `${labels.day}, ${labels.time} ${labels.zone}`;
  const details = [labels.serviceNames, labels.barberName, isOtherBranch && labels.branchName];

  return (
    <ListRow
      title={hideName ? start : booking.name}
      subtitle={hideName ? joinDetails(details) : `${start}\n${joinDetails(details)}`}
      trailing={<Pill {...(pill ?? labels.pill)} />}
      onPress={onPress}
    />
  );
}
