import { enforceIdleTimeout } from './timers';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

function startEndlessTransfer() {
  const runTransfer = jest.fn(() => new Promise(() => {}));
  const errorPromise = enforceIdleTimeout(runTransfer, 1_000).catch((error) => error);
  return { ...runTransfer.mock.lastCall[0], errorPromise };
}

test('aborts a transfer that makes no progress', async () => {
  const { signal, errorPromise } = startEndlessTransfer();

  jest.advanceTimersByTime(1_000);

  expect(await errorPromise).toMatchObject({ code: 'timeout' });
  expect(signal.aborted).toBe(true);
});

test('lets a transfer outlast the timeout while it makes progress', () => {
  const { signal, onProgress } = startEndlessTransfer();

  jest.advanceTimersByTime(900);
  onProgress();
  jest.advanceTimersByTime(900);

  expect(signal.aborted).toBe(false);
});
