import { getStaffTone, suggestStaffColor } from './staffTones';

const buildStaff = (color, active = true) => ({ color, active });

test.each([
  ['a stored color', { color: 3 }, 'pink'],
  ['a record of release 1.0', {}, 'info'],
  ['a color of a newer palette', { color: 12 }, 'info'],
  ['a person who is not on the device', undefined, 'info'],
])('has a tone for %s', (description, staff, expected) => {
  expect(getStaffTone(staff)).toBe(expected);
});

test('suggests the first color that no active person has', () => {
  expect(suggestStaffColor([buildStaff(0), buildStaff(1, false), buildStaff(2)])).toBe(1);
});

test('suggests the least used color once all 12 are taken', () => {
  const staffList = Array.from({ length: 14 }, (_, index) => buildStaff(index % 12));

  expect(suggestStaffColor(staffList)).toBe(2);
});
