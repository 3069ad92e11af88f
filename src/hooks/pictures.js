import { useState } from 'react';

import { sendPicture } from '../api/pictures';
import { useRuntime } from './runtime';
import { useStore } from './useStore';

/** The server reduces pictures further. These limits keep the upload short. */
const MAX_SIDES_PX = { item: 800, staff: 800, logo: 800, qris: 1600 };

/** Returns undefined without a `pictureId`, and until the picture is downloaded. */
export function usePictureUri(pictureId) {
  return useStore(useRuntime().pictureCache.store, (uris) => uris[pictureId]);
}

/**
 * Holds the picture that the user picked in a form, whose own value is only the picture's id.
 * `progress` is from 0 to 1 during the upload, and null otherwise.
 *
 * @param {'item' | 'staff' | 'logo' | 'qris'} kind
 */
export function usePictureDraft(kind) {
  const { adapters, apiClient } = useRuntime();
  const [picture, setPicture] = useState(null);
  const [progress, setProgress] = useState(null);

  /** Resolves with the id of the new picture, or with null when the user cancels. */
  async function pickPicture() {
    const file = await adapters.picturePicker.pickPicture({ maxSidePx: MAX_SIDES_PX[kind] });
    if (!file) return null;
    const id = adapters.createId();
    setPicture({ ...file, id, kind });
    return id;
  }

  /** Await it before saving a record with `pictureId`. It sends only a newly picked picture. */
  async function uploadPicture(pictureId) {
    if (!picture || picture.id !== pictureId) return;
    setProgress(0);
    await sendPicture(apiClient, picture, (event) => setProgress(event.progress ?? 0)).finally(() =>
      setProgress(null),
    );
  }

  return { kind, picture, progress, pickPicture, uploadPicture };
}

/** Like `usePictureUri`, for an id that may be that of the picture in `draft`. */
export function useDraftPictureUri(draft, pictureId) {
  const storedUri = usePictureUri(pictureId);
  return draft.picture && draft.picture.id === pictureId ? draft.picture.uri : storedUri;
}
