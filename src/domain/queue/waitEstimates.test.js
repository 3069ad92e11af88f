import waitCases from '../../../test-cases/wait-estimate-cases.json';
import { estimateWaits, listTicketsToEstimate } from './waitEstimates';

test.each(waitCases.cases)('$name', ({ tickets, expected, ...queue }) => {
  const { waitMinutesByTicketId, nextWaitMinutes } = estimateWaits({
    ...queue,
    tickets: tickets.map((ticket, index) => ({ ...ticket, id: index })),
    services: waitCases.services,
    now: new Date(waitCases.now),
  });

  const waits = tickets.map((_ticket, index) => waitMinutesByTicketId.get(index) ?? null);
  expect({ waits, nextWait: nextWaitMinutes }).toEqual(expected);
});

test.each([
  ['05:59', ['2027-01-08', '2027-01-09']],
  ['06:00', ['2027-01-09']],
])('at %s in the branch, the estimate covers the tickets of %j', (time, expectedDates) => {
  const tickets = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) => ({ date }));
  const now = new Date(`2027-01-09T${time}+09:00`);

  const dates = listTicketsToEstimate(tickets, now, 'Asia/Jayapura').map(({ date }) => date);

  expect(dates).toEqual(expectedDates);
});
