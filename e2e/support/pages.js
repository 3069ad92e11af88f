import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

/** Publishes the shop's branch with online booking, and returns the address of its page. */
export async function publishBranch({ admin, branch }, { opensAt, closesAt, ...values }) {
  const publicSlug = `senja-${randomUUID().slice(0, 8)}`;
  await admin.api.patch(`/branches/${branch.id}`, {
    publicSlug,
    allowsOnlineBooking: true,
    openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt, closesAt })),
    ...values,
  });
  return `${API_URL}/shop/${publicSlug}`;
}

/** Returns a time zone in which it is now between 12:00 and 13:00. The sign of `Etc/GMT` is inverted. */
export function findNoonTimeZone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}
