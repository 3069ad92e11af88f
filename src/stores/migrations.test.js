import { getEntries, startCashierDevice } from '../test/sales';
import { FORMAT_VERSION, migrateStoredValue } from './migrations';

const buildStep = (keyPrefix, name) => ({ keyPrefix, migrateValue: (names) => [...names, name] });

const MIGRATIONS = {
  2: [
    buildStep('klimis.outbox.', '2a'),
    buildStep('cart', '2b'),
    buildStep('klimis.outbox.', '2c'),
  ],
  3: [buildStep('klimis.outbox.', '3a')],
};

test.each([
  [1, ['2a', '2c', '3a']],
  [2, ['3a']],
  [3, []],
])(
  'applies to a value of version %d the later steps for its key',
  (formatVersion, expectedSteps) => {
    const storedValue = { key: 'klimis.outbox.1', value: [], formatVersion };

    expect(migrateStoredValue(storedValue, MIGRATIONS)).toEqual(expectedSteps);
  },
);

describe('a value of a newer version', () => {
  const TEXT = JSON.stringify({ formatVersion: FORMAT_VERSION + 1, value: { id: 'newer' } });

  async function restartWithValue(key) {
    const device = await startCashierDevice();
    await device.adapters.keyValueStorage.setItem(key, TEXT);
    await device.restart();
    await device.sync();
    return device;
  }

  test.each(['klimis.outbox.newer', 'cart', 'preferences'])(
    'stays stored under %s',
    async (key) => {
      const { adapters } = await restartWithValue(key);

      expect(await adapters.keyValueStorage.getItem(key)).toBe(TEXT);
    },
  );

  test('is not loaded', async () => {
    expect(getEntries(await restartWithValue('klimis.outbox.newer'))).toEqual([]);
  });
});
