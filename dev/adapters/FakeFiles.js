import axios from 'axios';

import { DeviceError } from '../../src/adapters/DeviceError';

/** Keeps downloads in memory, and resolves the document picker with `nextDocument`. */
export class FakeFiles {
  downloads = [];
  /** `{ name, content }`, or null for a cancelled picker. */
  nextDocument = null;

  constructor(httpAdapter) {
    this.httpAdapter = httpAdapter;
  }

  async downloadToCache({ url, headers, fileName }) {
    const response = await axios
      .get(url, { adapter: this.httpAdapter, headers, responseType: 'text' })
      .catch((error) => {
        throw new DeviceError('download_failed', { cause: error });
      });
    const uri = `file:///cache/${fileName}`;
    this.downloads.push({ uri, url, headers, fileName, content: response.data });
    return uri;
  }

  async pickDocument() {
    if (!this.nextDocument) return null;
    const { name, content } = this.nextDocument;
    const file = new File([content], name);
    return { name, size: file.size, formDataPart: file };
  }
}
