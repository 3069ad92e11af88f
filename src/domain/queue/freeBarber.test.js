import { findFreeBarber } from './freeBarber';

function findFreeBarberId(queue) {
  const barbers = [{ id: 'agus' }, { id: 'rizky' }];
  const defaults = { barbers, tickets: [], clockedInBarberIds: [], userId: 'sari' };
  return findFreeBarber({ ...defaults, ...queue })?.id;
}

test('skips a barber for whom a customer is waiting', () => {
  expect(findFreeBarberId({ tickets: [{ barberId: 'agus', status: 'waiting' }] })).toBe('rizky');
});

test('skips a barber who is not clocked in', () => {
  expect(findFreeBarberId({ clockedInBarberIds: ['rizky'] })).toBe('rizky');
});

test('skips a barber who is off duty', () => {
  expect(findFreeBarberId({ offDutyBarberIds: ['agus'] })).toBe('rizky');
});

test('rotates to the barber who has been idle longest', () => {
  const tickets = [{ barberId: 'agus', status: 'done', startedAt: '2025-03-03T03:00:00Z' }];

  expect(findFreeBarberId({ tickets })).toBe('rizky');
});

test('prefers the user', () => {
  expect(findFreeBarberId({ userId: 'rizky' })).toBe('rizky');
});
