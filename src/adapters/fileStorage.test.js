import { File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const KEY = 'klimis.outbox.7f3a9c21';

beforeEach(() => fileStorage.removeItem(KEY));

test('stores a value in the document directory', async () => {
  await fileStorage.setItem(KEY, 'André');

  expect(await new File(Paths.document, 'storage', KEY).text()).toBe('André');
});

test('lists each key with its latest value', async () => {
  await fileStorage.setItem(KEY, 'pending');
  await fileStorage.setItem(KEY, 'failed');

  expect(await fileStorage.multiGet(await fileStorage.getAllKeys())).toEqual([[KEY, 'failed']]);
});

test('reads a removed key as null', async () => {
  await fileStorage.setItem(KEY, 'pending');

  await fileStorage.removeItem(KEY);

  expect(await fileStorage.getItem(KEY)).toBeNull();
});
