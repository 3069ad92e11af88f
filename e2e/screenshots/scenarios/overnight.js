/** A ticket and a clock-in left open since yesterday. Only this page's responses change. */
import { subHours } from 'date-fns/subHours';

import { addDaysToDate, DEFAULT_TIME_ZONE, getBusinessDate } from '../../../src/domain/dates';
import { changeResponses, openRoute, signInToDemo, waitForLabel, waitForTabs } from '../steps';

const YESTERDAY = addDaysToDate(getBusinessDate(new Date(), DEFAULT_TIME_ZONE), -1);
// An hour short of the age at which a record stops counting as open.
const CLOCK_IN = subHours(new Date(), 15).toISOString();

function backdateLastTicket(queue) {
  const lastTicket = queue.findLast((ticket) => ticket.status === 'waiting');
  return queue.map((ticket) => (ticket === lastTicket ? { ...ticket, date: YESTERDAY } : ticket));
}

/** Only the user's own record has a `clockIn`. */
function backdateOwnRecord(record) {
  return record.clockIn ? { ...record, businessDate: YESTERDAY, clockIn: CLOCK_IN } : record;
}

const backdatePulls = changeResponses('/sync', ({ queue, openAttendance }) => ({
  queue: backdateLastTicket(queue),
  openAttendance: openAttendance && openAttendance.map(backdateOwnRecord),
}));

function scrollToEarlierTicket({ page, t }) {
  return page.getByText(`${t('yesterday')} · `).scrollIntoViewIfNeeded();
}

export const OVERNIGHT_SCENARIO = [
  {
    route: 'Queue',
    state: 'earlier-ticket',
    steps: [
      backdatePulls,
      signInToDemo('cashier'),
      waitForTabs(),
      openRoute('Queue'),
      scrollToEarlierTicket,
    ],
  },
  {
    route: 'MyAttendance',
    state: 'next-morning',
    steps: [openRoute('MyAttendance'), waitForLabel('attendance:clockIn')],
  },
];
