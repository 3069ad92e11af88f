import { filterByName } from '../text';

/** Returns `invitationStatus`, or 'expired' once the code of a sent invitation no longer works. */
export function getInvitationStatus({ invitationStatus, invitationExpiresAt }, now) {
  const hasExpired = Boolean(invitationExpiresAt) && new Date(invitationExpiresAt) <= now;
  return hasExpired && ['sending', 'sent'].includes(invitationStatus)
    ? 'expired'
    : invitationStatus;
}

/** Returns whether `email` is an address to which `staff` has not been invited. */
export function isNewEmail(email, staff) {
  const address = email.trim().toLowerCase();
  return address !== '' && address !== staff?.email;
}

/** Returns the staff member with `name` whom an invitation most likely means, if there is one. */
export function findPossibleInvitee(staffList, { name, email }) {
  const matches = filterByName(staffList, name);
  return (
    matches.find((staff) => !isNewEmail(email, staff)) ??
    matches.find((staff) => staff.active && !staff.userId) ??
    matches[0]
  );
}
