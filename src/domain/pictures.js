/** A branch's own QRIS picture replaces the business's. Returns null if neither has one. */
export function getQrisPictureId(business, branch) {
  return branch.qrisPictureId ?? business.qrisPictureId ?? null;
}

/** Returns the ids of the pictures that the records refer to, those for payment first. */
export function listPictureIds({ business, branches, staff, services }) {
  return [
    business?.qrisPictureId,
    ...branches.map((branch) => branch.qrisPictureId),
    business?.logoId,
    ...[...staff, ...services].map((record) => record.pictureId),
  ].filter(Boolean);
}
