// `danger` is left out, because the calendar marks a late booking with it.
const STAFF_TONES = ['warning', 'success', 'primary', 'info'];

const isActiveBarber = (staff) => staff.active && staff.performsServices;
const listSortedIds = (staffList) => staffList.map(({ id }) => id).sort();

/** Returns a tone by staff id. Active barbers come first, since their columns must differ. */
export function assignStaffTones(staffList) {
  const staffIds = [
    ...listSortedIds(staffList.filter(isActiveBarber)),
    ...listSortedIds(staffList.filter((staff) => !isActiveBarber(staff))),
  ];
  return Object.fromEntries(
    staffIds.map((id, index) => [id, STAFF_TONES[index % STAFF_TONES.length]]),
  );
}
