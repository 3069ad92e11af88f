import { HttpResponse } from './builders';

/** Returns stubs of `POST` and `PATCH /<collection>` that store the record for the next pull. */
export function createRecordStubs(collection, buildRecord) {
  return {
    [`POST /${collection}`]: ({ body, server }) =>
      server.getRecord(collection, body.id) ??
      new HttpResponse(201, server.saveRecord(collection, buildRecord(body))),
    [`PATCH /${collection}/:id`]: ({ body, params, server }) =>
      server.saveRecord(collection, { ...server.getRecord(collection, params.id), ...body }),
  };
}
