import ExpoDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { files } from './files';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));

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

test('deletes the partial file of an interrupted download', async () => {
  File.downloadFileAsync.mockImplementation(async (url, destination) => {
    destination.write('Receipt,Total');
    throw new Error('unexpected end of stream');
  });

  await expect(files.downloadToCache(DOWNLOAD)).rejects.toThrow('download_failed');

  expect(new File(Paths.cache, 'sales.csv').exists).toBe(false);
});

test("a document of unknown type becomes a complete part of React Native's FormData", async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'pelanggan.csv', size: 90 };
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const formData = new NativeFormData();

  formData.append('file', (await files.pickDocument({ mimeTypes: ['text/csv'] })).formDataPart);

  expect(formData.getParts()).toMatchObject([
    {
      uri: asset.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="pelanggan.csv"',
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});

test('returns a picked document as a multipart part', async () => {
  const asset = {
    uri: 'file:///cache/1.csv',
    name: 'pelanggan.csv',
    size: 90,
    mimeType: 'text/csv',
  };
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const document = await files.pickDocument({ mimeTypes: ['text/csv'] });

  expect(document.formDataPart).toEqual({ uri: asset.uri, name: asset.name, type: 'text/csv' });
});

test('returns null when the picker is cancelled', async () => {
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument({ mimeTypes: ['text/csv'] })).toBeNull();
});
