// `danger` is left out, because the calendar marks a late booking with it.
const STAFF_TONES = ['warning', 'success', 'primary', 'info'];

const isActiveBarber = (staff) => staff.active && staff.performsServices;
const getSortKey = ({ id, branchIds }) => `${[...branchIds].sort()} ${id}`;

/** Keeps the staff of a branch adjacent, so that they get consecutive tones. */
function listSortedIds(staffList) {
  return [...staffList]
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map(({ id }) => id);
}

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
