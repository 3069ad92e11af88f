import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-document-picker');

const DOWNLOAD = {
  url: 'http://localhost:8000/reports/export.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'sales.csv',
};

beforeEach(() => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => destination);
});

test('downloads into the cache directory', async () => {
  expect(await files.downloadToCache(DOWNLOAD)).toBe(new File(Paths.cache, 'sales.csv').uri);
});

test('sends the headers and replaces an earlier download', async () => {
  await files.downloadToCache(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(DOWNLOAD.url, expect.any(File), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});

test('rejects a failed download with its code', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('response has status 403'));

  await expect(files.downloadToCache(DOWNLOAD)).rejects.toMatchObject({ code: 'download_failed' });
});

test('returns a picked document as a multipart part', async () => {
  const asset = {
    uri: 'file:///cache/1.csv',
    name: 'pelanggan.csv',
    size: 90,
    mimeType: 'text/csv',
  };
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const document = await files.pickDocument({ mimeTypes: ['text/csv'] });

  expect(document.formDataPart).toEqual({ uri: asset.uri, name: asset.name, type: 'text/csv' });
});

test('returns null when the picker is cancelled', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toBeNull();
});
