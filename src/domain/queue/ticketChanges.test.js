import cases from '../../../test-cases/ticket-change-cases.json';
import { classifyChange } from './ticketChanges';

test.each(cases)('$name is $expected', ({ ticket, change, expected }) => {
  expect(classifyChange(ticket, change)).toBe(expected);
});
