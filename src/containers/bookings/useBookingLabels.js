import { formatTime, formatTimeRange } from '../../domain/dates';
import { getEnumStyle, translateEnum } from '../../domain/enums';
import { isBookingExpected } from '../../domain/queue/bookings';
import { listTicketServices } from '../../domain/queue/queue';
import { formatTimeZone } from '../../domain/timeZones';
import { useRecordBranch } from '../../hooks/branches';
import { useServices } from '../../hooks/services';
import { useStaffName } from '../../hooks/staff';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/useTranslation';

const STATUS_STYLES = {
  booked: { tone: 'info' },
  late: { tone: 'warning' },
  arrived: { tone: 'success' },
  no_show: { tone: 'danger' },
  cancelled: { tone: 'neutral' },
};

/** Returns the texts of `booking` in its own branch's time zone, and the props of its status pill. */
export function useBookingLabels(booking) {
  const { t, i18n } = useTranslation('bookings');
  const dates = useDates();
  const now = useNow();
  const { timeZone, name: branchName } = useRecordBranch(booking.branchId);
  const services = listTicketServices(booking, useServices());
  const calendarDate = dates.getBusinessDate(booking.startsAt, timeZone);
  const isLate = booking.status === 'booked' && !isBookingExpected(booking, now);
  const status = isLate ? 'late' : booking.status;

  return {
    branchName,
    barberName: useStaffName(booking.barberId),
    serviceNames: services.map(({ name }) => name).join(', '),
    day: dates.formatDay(calendarDate),
    longDate: dates.formatDate(calendarDate, 'long'),
    time: formatTime(booking.startsAt, timeZone),
    timeRange: formatTimeRange(booking.startsAt, booking.endsAt, timeZone, i18n.language),
    zone: formatTimeZone(timeZone),
    isLate,
    pill: { ...getEnumStyle(STATUS_STYLES, status), label: translateEnum(t, 'statuses', status) },
  };
}
