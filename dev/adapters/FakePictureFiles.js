/** Keeps pictures in memory. Their URIs are data URIs, so that the browser preview shows them. */
export class FakePictureFiles {
  uris = {};
  failsWrites = false;

  async listUris() {
    return { ...this.uris };
  }

  async writePicture(id, { bytes, mimeType }) {
    if (this.failsWrites) throw new Error(`Cannot write id=${id}: failsWrites is set`);
    const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    // The id keeps the URIs of two pictures with the same content apart.
    this.uris[id] = `data:${mimeType};id=${id};base64,${base64}`;
    return this.uris[id];
  }

  async deletePicture(uri) {
    this.uris = Object.fromEntries(Object.entries(this.uris).filter(([, each]) => each !== uri));
  }

  async readDataUri(uri) {
    return uri;
  }
}
