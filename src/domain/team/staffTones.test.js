import { assignStaffTones } from './staffTones';

const buildBarber = (id) => ({ id, active: true, performsServices: true });
const BARBERS = ['a', 'c', 'd', 'e'].map(buildBarber);
const STAFF_LIST = [...BARBERS, { id: 'b', active: true, performsServices: false }];

test('gives four barbers four tones, whoever else is on the team', () => {
  const tones = assignStaffTones(STAFF_LIST);

  expect(new Set(BARBERS.map(({ id }) => tones[id])).size).toBe(4);
});

test('does not depend on the order in which a device stores the staff', () => {
  expect(assignStaffTones([...STAFF_LIST].reverse())).toEqual(assignStaffTones(STAFF_LIST));
});

test('gives nobody the tone of a late booking', () => {
  expect(Object.values(assignStaffTones(STAFF_LIST))).not.toContain('danger');
});
