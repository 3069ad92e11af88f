import { createErrorResponse, HttpResponse } from './http';

/** Stores each upload without decoding it. `initialContents` has the text of each picture, by id. */
export function createPictureRoutes(initialContents) {
  const files = new Map(
    Object.entries(initialContents).map(([id, text]) => [
      id,
      new Blob([text], { type: 'image/png' }),
    ]),
  );

  function putPicture({ params: { id }, body }) {
    const status = files.has(id) ? 200 : 201;
    if (!files.has(id)) files.set(id, body.get('file'));
    return new HttpResponse(status, { id, kind: body.get('kind'), width: 512, height: 512 });
  }

  async function getPicture({ params: { id } }) {
    const file = files.get(id);
    if (!file) throw createErrorResponse(404, 'not_found', `No picture with id=${id}`);
    return new HttpResponse(200, await file.arrayBuffer(), file.type);
  }

  return { 'PUT /pictures/:id': putPicture, 'GET /pictures/:id': getPicture };
}
