import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { pressButton } from './interactions';

/** Returns the text that a URI of `FakePictureFiles` holds in place of pixels. */
export const readPictureContent = (uri) => atob(uri.split(',')[1]);

/** Returns the content of each downloaded picture on the screen. */
export function listShownPictures() {
  const uris = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
  return uris.filter((uri) => uri.startsWith('data:')).map(readPictureContent);
}

/** Presses the button `name`, and picks a file with `content`. Null cancels the picker. */
export async function pickPicture({ adapters }, name, content) {
  adapters.picturePicker.nextContent = content;
  await pressButton(name);
}

/** Returns `{id, kind, content}` of each upload that the server received. */
export function listUploads(server) {
  const requests = server.getRequests('PUT /pictures/:id');
  return Promise.all(
    requests.map(async ({ params, body }) => ({
      id: params.id,
      kind: body.get('kind'),
      content: await body.get('file').text(),
    })),
  );
}
