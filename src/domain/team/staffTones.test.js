import { assignStaffTones } from './staffTones';

const buildBarber = (id) => ({ id, branchIds: ['kemang'], active: true, performsServices: true });
const BARBERS = ['a', 'c', 'd', 'e'].map(buildBarber);
const STAFF_LIST = [...BARBERS, { ...buildBarber('b'), performsServices: false }];

test('gives four barbers four tones, whoever else is on the team', () => {
  const tones = assignStaffTones(STAFF_LIST);

  expect(new Set(BARBERS.map(({ id }) => tones[id])).size).toBe(4);
});

test("gives a branch's four barbers four tones beside a barber of another branch", () => {
  const tones = assignStaffTones([...BARBERS, { ...buildBarber('b'), branchIds: ['denpasar'] }]);

  expect(new Set(BARBERS.map(({ id }) => tones[id])).size).toBe(4);
});

test('does not depend on the order in which a device stores the staff', () => {
  expect(assignStaffTones([...STAFF_LIST].reverse())).toEqual(assignStaffTones(STAFF_LIST));
});

test('gives nobody the tone of a late booking', () => {
  expect(Object.values(assignStaffTones(STAFF_LIST))).not.toContain('danger');
});
