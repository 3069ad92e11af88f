/** Release 1.0 kept the payment outside the cart, and no ticket's customer or barber in it. */
function migrateCartToVersion2({ cart }) {
  const { customerId, lines, tickets, tip } = cart;
  const isPreselected = lines.some((line) => line.barberId === tip?.barberId);
  return {
    owner: null,
    cart: {
      ...cart,
      tickets: tickets.map((ticket, index) => ({
        ...ticket,
        customerId: index === 0 ? customerId : null,
        barberId: null,
      })),
      resoldTicketIds: [],
      tip: tip && { amount: tip.amount, barberId: tip.barberId, isPreselected },
      payment: { method: 'cash', cashReceived: null, isSplit: false, splitCashAmount: null },
    },
  };
}

/**
 * By format version, the steps that convert a stored value from the version before. A step applies
 * to the keys that start with its `keyPrefix`, in the order listed. Never edit a released version.
 */
const MIGRATIONS = {
  2: [
    { keyPrefix: 'cart', migrateValue: migrateCartToVersion2 },
    // Forces a full pull: release 1.0 stored fewer collections, and only today's tickets.
    { keyPrefix: 'klimis.snapshot', migrateValue: (snapshot) => ({ ...snapshot, cursor: null }) },
  ],
};

export const FORMAT_VERSION = Math.max(...Object.keys(MIGRATIONS).map(Number));

/** Converts `value`, stored under `key` in `formatVersion`, to the latest version in `migrations`. */
export function migrateStoredValue({ key, value, formatVersion }, migrations = MIGRATIONS) {
  return Object.entries(migrations)
    .filter(([version]) => Number(version) > formatVersion)
    .flatMap(([, steps]) => steps)
    .filter(({ keyPrefix }) => key.startsWith(keyPrefix))
    .reduce((migratedValue, { migrateValue }) => migrateValue(migratedValue), value);
}
