import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { COLLECTIONS } from '../stores/collections';
import { isSessionEntry } from './entryOwnership';
import { ENTRY_TYPES } from './entryTypes';
import { createEntryEditor, createRecordEditor, mergeChanges } from './recordEditor';

function collectChanges({ snapshot, responses, entries, session }) {
  const editor = createRecordEditor(snapshot);
  responses.forEach(({ body, applyResponse }) => applyResponse(editor, body));
  for (const entry of entries) {
    const { status } = entry;
    const isOwnEntry = isSessionEntry(session, entry);
    // Another user's pending entry still affects shared records, such as stock.
    if (!isOwnEntry && status !== 'pending') continue;
    ENTRY_TYPES[entry.type]?.applyEntry(createEntryEditor(editor, { status, isOwnEntry }), entry);
  }
  return editor.changes;
}

/**
 * The records that screens show: the snapshot, then the responses that no pull has covered, then
 * the outbox entries in order. A collection's array keeps its identity until its content changes.
 */
export function createLocalRecordsStore({
  recordsStore,
  responsesStore,
  outboxStore,
  sessionStore,
}) {
  const store = createStore(() => ({}));
  let previous = { snapshot: {}, changes: {} };

  function updateState() {
    const snapshot = recordsStore.getState();
    const { responses } = responsesStore.getState();
    const { entries } = outboxStore.getState();
    const session = sessionStore.getState();
    const changes = replaceEqualDeep(
      previous.changes,
      collectChanges({ snapshot, responses, entries, session }),
    );
    const changedCollections = Object.keys(COLLECTIONS)
      .filter(
        (name) =>
          snapshot[name] !== previous.snapshot[name] || changes[name] !== previous.changes[name],
      )
      .map((name) => [name, mergeChanges(name, snapshot[name], changes[name])]);
    previous = { snapshot, changes };
    store.setState({
      ...Object.fromEntries(changedCollections),
      business: changes.business ?? snapshot.business,
      hasRecords: snapshot.hasRecords,
    });
  }

  for (const source of [recordsStore, responsesStore, outboxStore, sessionStore]) {
    source.subscribe(updateState);
  }
  updateState();
  return store;
}
