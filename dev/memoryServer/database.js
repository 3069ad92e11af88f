import { createSequentialId } from './builders';

const COLLECTIONS = [
  'branches',
  'staff',
  'services',
  'customers',
  'vouchers',
  'queue',
  'bookings',
  'timeOff',
  'shifts',
  'transactions',
  'cashMovements',
  'voidedCashMovements',
  'refunds',
  'stockLevels',
  'reviews',
  'colleagueIntervals',
  'openAttendance',
  'wageBalances',
];

/** Records by collection, each stamped with the version of its last change. */
export function createDatabase() {
  const tables = new Map(['business', ...COLLECTIONS].map((name) => [name, new Map()]));
  let version = 0;
  let restores = [];
  let restoredVersion = 0;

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

  function getChanges(cursorVersion) {
    const sinceVersion = cursorVersion < restoredVersion ? 0 : cursorVersion;
    return {
      reset: sinceVersion === 0,
      cursor: String(version),
      restores,
      business: getRecords('business', sinceVersion)[0] ?? null,
      ...Object.fromEntries(COLLECTIONS.map((name) => [name, getRecords(name, sinceVersion)])),
      colleagueIntervals: getRecords('colleagueIntervals'),
      openAttendance: getRecords('openAttendance'),
      wageBalances: getRecords('wageBalances'),
      tombstones: COLLECTIONS.flatMap((name) => listRows(name, sinceVersion))
        .filter((row) => !row.record)
        .map(({ collection, id }) => ({ collection, id })),
    };
  }

  /** Returns a function that restores the present state, as pg_restore would. */
  function createBackup() {
    const backupAt = new Date().toISOString();
    const savedTables = [...tables].map(([name, rows]) => [name, [...rows]]);
    const savedRestores = restores;
    return function restoreBackup() {
      savedTables.forEach(([name, rows]) => tables.set(name, new Map(rows)));
      const restoredAt = new Date().toISOString();
      restores = [...savedRestores, { id: createSequentialId(), backupAt, restoredAt }];
      version += 1;
      restoredVersion = version;
    };
  }

  return {
    createBackup,
    getRestoreId: () => restores.at(-1)?.id ?? 'none',
    getChanges,
    getRecords,
    getRecord: (collection, id) => tables.get(collection).get(id)?.record ?? null,
    saveRecord: (collection, record) => writeRow(collection, record.id, record),
    deleteRecord: (collection, id) => writeRow(collection, id, null),
  };
}
