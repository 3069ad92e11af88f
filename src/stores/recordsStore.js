import { createStore } from 'zustand/vanilla';

import { createChunkedCollection } from './chunkedCollection';
import { COLLECTIONS } from './collections';
import { findExpiredRecords } from './recordRetention';
import { createTaskQueue } from './taskQueue';

const HEADER_KEY = 'klimis.snapshot';
const CHUNK_KEY_PREFIX = 'klimis.records.';
const EMPTY_HEADER = { staffId: null, cursor: null, business: null, hasRecords: false };

const PULLED_COLLECTIONS = Object.keys(COLLECTIONS).filter((name) => name !== 'receipts');

/** The header stores this as `staffId`. A counter has one snapshot for all its operators. */
const getOwnerId = ({ staff, counter }) => (counter?.device ?? staff).id;

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** The pulled snapshot: `business`, `hasRecords`, and one array per collection. */
export function createRecordsStore(storage) {
  const enqueueTask = createTaskQueue();
  const collections = mapValues(COLLECTIONS, ({ chunkSize }, name) =>
    createChunkedCollection({ storage, keyPrefix: `${CHUNK_KEY_PREFIX}${name}.`, chunkSize }),
  );
  const getRecords = () => mapValues(collections, (collection) => collection.getRecords());
  let header = EMPTY_HEADER;
  let storedHeaderText = null;

  /** The cursor is written last. After a crash, the next pull repeats the interrupted changes. */
  async function saveSnapshot() {
    for (const collection of Object.values(collections)) await collection.save();
    const headerText = JSON.stringify(header);
    if (headerText === storedHeaderText) return;
    await storage.writeValue(HEADER_KEY, header);
    storedHeaderText = headerText;
  }

  function mergePage(page) {
    for (const name of PULLED_COLLECTIONS) {
      const isReplaced = COLLECTIONS[name].isSentWhole && Boolean(page[name]);
      if (page.reset || header.cursor === null || isReplaced) collections[name].clear();
      page[name]?.forEach(collections[name].putRecord);
    }
    // A newer server may name a collection that this version of the app does not store.
    page.tombstones.forEach(({ collection, id }) => collections[collection]?.deleteRecord(id));
    page.transactions
      .filter((transaction) => collections.receipts.hasRecord(transaction.id))
      .forEach(collections.receipts.putRecord);
  }

  function deleteExpiredRecords(now) {
    for (const [name, records] of Object.entries(findExpiredRecords(getRecords(), now))) {
      records.forEach((record) => collections[name].deleteRecord(record.id));
    }
  }

  return createStore((set) => {
    function publishSnapshot() {
      set({ ...getRecords(), business: header.business, hasRecords: header.hasRecords });
    }

    /** Screens and storage get a pull only with its last page, so an outage never leaves half of it. */
    async function applyPage(page) {
      mergePage(page);
      header = { ...header, cursor: page.cursor, business: page.business ?? header.business };
      if (page.hasMore) return;
      header = { ...header, hasRecords: true };
      deleteExpiredRecords(Date.parse(page.serverTime));
      publishSnapshot();
      await saveSnapshot();
    }

    async function saveRecords(collection, records) {
      records.forEach(collections[collection].putRecord);
      publishSnapshot();
      await saveSnapshot();
    }

    async function clearCollection(collection) {
      collections[collection].clear();
      publishSnapshot();
      await saveSnapshot();
    }

    /** The header is removed first, so that a half-deleted snapshot is never loaded. */
    async function resetSnapshot(account) {
      Object.values(collections).forEach((collection) => collection.clear());
      header = EMPTY_HEADER;
      if (account) {
        header = { ...EMPTY_HEADER, staffId: getOwnerId(account), business: account.business };
        account.branches.forEach(collections.branches.putRecord);
      }
      publishSnapshot();
      storedHeaderText = null;
      await storage.removeValue(HEADER_KEY);
      await storage.removeValues(CHUNK_KEY_PREFIX);
      await saveSnapshot();
    }

    async function loadSnapshot(account) {
      const storedHeader = await storage.readValue(HEADER_KEY);
      const { customers, ...otherCollections } = collections;
      const storedKeys = await storage.listKeys(CHUNK_KEY_PREFIX);
      const results = await Promise.all(
        Object.values(otherCollections).map(({ load }) => load(storedKeys)),
      );
      if (account && storedHeader?.staffId === getOwnerId(account) && results.every(Boolean)) {
        header = storedHeader;
        publishSnapshot();
      } else {
        await resetSnapshot(account);
      }
    }

    async function readCustomers(account) {
      let isReadable = false;
      try {
        isReadable = await collections.customers.load(await storage.listKeys(CHUNK_KEY_PREFIX));
      } finally {
        // The cursor covers the unread customers, so only a new snapshot brings them back.
        if (isReadable) publishSnapshot();
        else await resetSnapshot(account);
      }
    }

    function loadCustomers(account, sessionOpening) {
      const task = enqueueTask(async () => {
        await Promise.allSettled([sessionOpening]);
        await readCustomers(account);
      });
      set({ customersLoad: Promise.allSettled([task]).then(() => set({ customersLoad: null })) });
      return task;
    }

    return {
      ...getRecords(),
      business: null,
      /** Whether a pull has finished since sign-in. */
      hasRecords: false,
      /** While `customers` is being read from storage, a promise that resolves once it is complete. */
      customersLoad: null,

      getCursor: () => header.cursor,
      /** `account` is `{staff or counter, business, branches}`, or null when nobody is signed in. */
      load: (account) => enqueueTask(() => loadSnapshot(account)),
      /**
       * Must follow `load`, which omits the customers so that POS need not wait for them. Parsing
       * them blocks the thread, so the read starts once the promise `sessionOpening` has settled.
       */
      loadCustomers,
      reset: (account) => enqueueTask(() => resetSnapshot(account)),
      applyPage: (page) => enqueueTask(() => applyPage(page)),
      saveRecords: (collection, records) => enqueueTask(() => saveRecords(collection, records)),
      clearCollection: (collection) => enqueueTask(() => clearCollection(collection)),
    };
  });
}
