import { ListRow } from '../../components';
import { joinDetails } from '../../domain/text';
import { useDates } from '../../hooks/useDates';
import { useBillDescription } from './useBillDescription';

export function HeldBillRow({ bill: { cart, heldAt }, ...rowProps }) {
  const dates = useDates();
  const { name, itemNames, total } = useBillDescription(cart);
  const isToday = dates.getBusinessDate(heldAt) === dates.today;
  const time = isToday ? dates.formatTime(heldAt) : dates.formatDateTime(heldAt);

  return (
    <ListRow title={name} subtitle={joinDetails([time, itemNames])} value={total} {...rowProps} />
  );
}
