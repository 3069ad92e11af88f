import { WEEKDAYS } from '../domain/dates';
import {
  BRANCH,
  buildBooking,
  buildBranch,
  buildCustomer,
  buildService,
  buildStaff,
} from './builders';
import { STAFF_WITH_TWO_BARBERS } from './queue';
import { createRecordStubs } from './recordStubs';

export const FADE = buildService({ name: 'Skin fade', price: 65_000, durationMin: 30 });
export const REGULAR = buildCustomer({
  name: 'Rudi Hartono',
  phone: '+6281200000001',
  visitCount: 3,
});
export const OPEN_BRANCH = {
  ...BRANCH,
  openingHours: WEEKDAYS.map((weekday) => ({ weekday, opensAt: '10:00', closesAt: '13:00' })),
};

/** Returns `time` in the branch on a day of January 2027. The 9th is a Saturday. */
export function getInstant(time, dayOfMonth = '09') {
  return new Date(`2027-01-${dayOfMonth}T${time}+07:00`).toISOString();
}

/** Starts each of the calling file's tests at `time` on 9 January. */
export function setTestTime(time) {
  beforeEach(() => jest.useFakeTimers({ now: new Date(getInstant(time)), advanceTimers: true }));
  afterEach(() => jest.useRealTimers());
}

export function buildBookingAt(time, fields) {
  return buildBooking({ startsAt: getInstant(time), serviceIds: [FADE.id], ...fields });
}

/** Returns the `startDevice` options of a cashier in a branch that takes bookings. */
export function buildBookingShop({ records, stubs, ...options } = {}) {
  return {
    role: 'cashier',
    records: {
      branches: [OPEN_BRANCH],
      staff: STAFF_WITH_TWO_BARBERS,
      services: [FADE],
      customers: [REGULAR],
      ...records,
    },
    stubs: {
      ...createRecordStubs('branches', buildBranch),
      ...createRecordStubs('staff', buildStaff),
      ...stubs,
    },
    ...options,
  };
}
