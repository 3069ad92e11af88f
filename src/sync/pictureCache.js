import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/errors';
import { fetchPicture } from '../api/pictures';
import { listPictureIds } from '../domain/pictures';
import { createTaskQueue } from '../stores/taskQueue';

/**
 * Keeps a file of every picture that the local records refer to, and of no other. `store` has the
 * URI of each complete file, by picture id. The content of an id never changes.
 */
export function createPictureCache({ adapters, apiClient, localRecordsStore, syncStore }) {
  const { crashReporter, pictureFiles } = adapters;
  const store = createStore(() => ({}));
  const enqueueFileTask = createTaskQueue();
  let activeRun = null;

  const listReferencedIds = () => listPictureIds(localRecordsStore.getState());

  async function deleteUnreferencedFiles() {
    const referencedIds = new Set(listReferencedIds());
    for (const id of Object.keys(store.getState())) {
      if (referencedIds.has(id)) continue;
      const { [id]: uri, ...otherUris } = store.getState();
      store.setState(otherUris, true);
      await pictureFiles.deletePicture(uri);
    }
  }

  /** Drops a picture that arrives after its replacement, or after sign-out. */
  async function storePicture(id, picture) {
    if (!listReferencedIds().includes(id)) return;
    store.setState({ [id]: await pictureFiles.writePicture(id, picture) });
  }

  async function downloadPicture(id) {
    try {
      const picture = await fetchPicture(apiClient, id);
      await enqueueFileTask(() => storePicture(id, picture));
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.captureError(error);
    }
  }

  /** Reads the records again for each picture, so that a new QRIS picture waits for one at most. */
  async function downloadMissingPictures() {
    const attemptedIds = new Set();
    while (syncStore.getState().isOnline) {
      const uris = store.getState();
      const id = listReferencedIds().find((each) => !uris[each] && !attemptedIds.has(each));
      if (!id) return;
      attemptedIds.add(id);
      await downloadPicture(id);
    }
  }

  function removeUnreferenced() {
    return enqueueFileTask(deleteUnreferencedFiles).catch(crashReporter.captureError);
  }

  /** Never rejects. A download that fails is tried again by the next run. */
  function refresh() {
    activeRun ??= removeUnreferenced()
      .then(downloadMissingPictures)
      .finally(() => {
        activeRun = null;
      });
    return activeRun;
  }

  async function load() {
    store.setState(await pictureFiles.listUris(), true);
  }

  syncStore.subscribe(({ isSyncing }, previous) => {
    if (previous.isSyncing && !isSyncing) refresh();
  });

  return { store, load, refresh, removeUnreferenced };
}
