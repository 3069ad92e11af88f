import { listOffDutyBarberIds } from './workingBarbers';

const branch = {
  timeZone: 'Asia/Jakarta',
  openingHours: [{ weekday: 6, opensAt: '10:00', closesAt: '02:00' }],
};

test.each([
  ['2027-01-09T12:00', ['agus']],
  ['2027-01-10T01:00', ['agus']],
  ['2027-01-10T02:00', []],
])('with Saturdays off, at %s the off-duty barbers are %j', (time, expected) => {
  const barbers = [{ id: 'agus', daysOff: [6] }];
  const now = new Date(`${time}+07:00`);

  expect(listOffDutyBarberIds({ barbers, timeOff: [], branch, now })).toEqual(expected);
});

test.each([
  ['11:59', []],
  ['12:00', ['agus']],
  ['14:00', []],
])('with time off from 12:00 to 14:00, at %s the off-duty barbers are %j', (time, expected) => {
  const barbers = [{ id: 'agus', daysOff: [] }];
  const timeOff = [
    { staffId: 'agus', startsAt: '2027-01-09T12:00+07:00', endsAt: '2027-01-09T14:00+07:00' },
  ];
  const now = new Date(`2027-01-09T${time}+07:00`);

  expect(listOffDutyBarberIds({ barbers, timeOff, branch, now })).toEqual(expected);
});
