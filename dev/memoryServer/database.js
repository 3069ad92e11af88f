const COLLECTIONS = [
  'branches',
  'staff',
  'services',
  'customers',
  'vouchers',
  'queue',
  'shifts',
  'transactions',
  'cashMovements',
  'stockLevels',
  'reviews',
];

/** Records by collection, each stamped with the version of its last change. */
export function createDatabase() {
  const tables = new Map(['business', ...COLLECTIONS].map((name) => [name, new Map()]));
  let version = 0;

  function writeRow(collection, id, record) {
    version += 1;
    tables.get(collection).set(id, { collection, id, record, version });
    return record;
  }

  function listRows(collection, sinceVersion) {
    return [...tables.get(collection).values()].filter((row) => row.version > sinceVersion);
  }

  function getRecords(collection, sinceVersion = 0) {
    return listRows(collection, sinceVersion).flatMap((row) => row.record ?? []);
  }

  function getChanges(sinceVersion) {
    return {
      cursor: String(version),
      business: getRecords('business', sinceVersion)[0] ?? null,
      ...Object.fromEntries(COLLECTIONS.map((name) => [name, getRecords(name, sinceVersion)])),
      tombstones: COLLECTIONS.flatMap((name) => listRows(name, sinceVersion))
        .filter((row) => !row.record)
        .map(({ collection, id }) => ({ collection, id })),
    };
  }

  return {
    getChanges,
    getRecords,
    getRecord: (collection, id) => tables.get(collection).get(id)?.record ?? null,
    saveRecord: (collection, record) => writeRow(collection, record.id, record),
    deleteRecord: (collection, id) => writeRow(collection, id, null),
  };
}
