/** A ticket and a clock-in left open since yesterday. Only this page's responses change. */
import { addDaysToDate, DEFAULT_TIME_ZONE, getBusinessDate } from '../../../src/domain/dates';
import { changeResponses, openRoute, signInToDemo, waitForTabs } from '../steps';

const YESTERDAY = addDaysToDate(getBusinessDate(new Date(), DEFAULT_TIME_ZONE), -1);

const backdateLastTicket = changeResponses('/sync', ({ queue }) => {
  const lastTicket = queue.findLast((ticket) => ticket.status === 'waiting');
  return {
    queue: queue.map((ticket) => (ticket === lastTicket ? { ...ticket, date: YESTERDAY } : ticket)),
  };
});

const backdateClockIn = changeResponses('/attendance/summary', ({ openRecord }) => ({
  openRecord: { ...openRecord, businessDate: YESTERDAY, clockIn: `${YESTERDAY}T17:00:00+07:00` },
}));

export const OVERNIGHT_SCENARIO = [
  {
    route: 'Queue',
    state: 'earlier-ticket',
    steps: [backdateLastTicket, signInToDemo('cashier'), waitForTabs(), openRoute('Queue')],
  },
  {
    route: 'MyAttendance',
    state: 'next-morning',
    steps: [backdateClockIn, openRoute('MyAttendance')],
  },
];
