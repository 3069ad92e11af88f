import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { BARBER, CASHIER } from '../test/builders';
import { connectAdmin, startCounter, unlockCounter, WRONG_PIN } from '../test/counter';

async function enterWrongPins(device, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await unlockCounter(device, CASHIER, WRONG_PIN);
  }
}

async function startCounterWithLockout() {
  const device = await startCounter();
  await enterWrongPins(device, 5);
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the right PIN resets the count of wrong ones', async () => {
  const device = await startCounter();
  await enterWrongPins(device, 4);
  await unlockCounter(device, CASHIER);

  await enterWrongPins(device, 4);

  expect(await unlockCounter(device, CASHIER)).toBe(true);
});

test('five wrong PINs lock out only that person', async () => {
  const device = await startCounterWithLockout();

  expect(await unlockCounter(device, CASHIER)).toBe(false);
  expect(await unlockCounter(device, BARBER)).toBe(true);
});

test('a lockout survives a restart with the clock set forward', async () => {
  const device = await startCounterWithLockout();

  jest.setSystemTime(Date.now() + millisecondsInDay);
  await device.restart();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await unlockCounter(device, CASHIER)).toBe(false);
});

test('a lockout continues its countdown after a restart', async () => {
  const device = await startCounterWithLockout();
  await jest.advanceTimersByTimeAsync(40_000);

  await device.restart();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await unlockCounter(device, CASHIER)).toBe(true);
});

test('a sixth wrong PIN locks for longer than the fifth', async () => {
  const device = await startCounterWithLockout();
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  await enterWrongPins(device, 1);
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(await unlockCounter(device, CASHIER)).toBe(false);
});

test('a new PIN ends the lockout', async () => {
  const device = await startCounterWithLockout();

  await (await connectAdmin(device)).put(`/staff/${CASHIER.id}/pin`, { pin: '4321' });
  await device.sync();

  expect(await unlockCounter(device, CASHIER, '4321')).toBe(true);
});
