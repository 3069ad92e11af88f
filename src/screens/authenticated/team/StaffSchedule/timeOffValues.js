import { addDaysToDate, createInstant } from '../../../../domain/dates';

export const MIDNIGHT = '00:00';

export function createFormValues(today) {
  return {
    isAllDay: true,
    from: today,
    to: today,
    startTime: '12:00',
    endTime: '13:00',
    label: '',
  };
}

/** As in opening hours, an end time before the start time is on the next day. */
export function convertToInstants({ isAllDay, from, to, startTime, endTime }, timeZone) {
  const getInstant = (isoDate, time) => createInstant(isoDate, time, timeZone).toISOString();
  if (isAllDay) {
    return {
      startsAt: getInstant(from, MIDNIGHT),
      endsAt: getInstant(addDaysToDate(to, 1), MIDNIGHT),
    };
  }
  const endDate = endTime < startTime ? addDaysToDate(from, 1) : from;
  return { startsAt: getInstant(from, startTime), endsAt: getInstant(endDate, endTime) };
}
