/** Returns stubs of `POST` and `PATCH /<collection>` that store the record for the next pull. */
export function createRecordStubs(collection, buildRecord) {
  return {
    [`POST /${collection}`]: ({ body, server }) => server.saveRecord(collection, buildRecord(body)),
    [`PATCH /${collection}/:id`]: ({ body, params, server }) => {
      const record = server.getRecords(collection).find(({ id }) => id === params.id);
      return server.saveRecord(collection, { ...record, ...body });
    },
  };
}
