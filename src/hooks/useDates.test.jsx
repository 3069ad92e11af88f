import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { renderScreen } from '../test/renderScreen';
import { useDates } from './useDates';

// Midnight in the branch's zone, Asia/Jakarta, is 17:00 UTC.
const BEFORE_MIDNIGHT = new Date('2027-01-09T16:59:30Z');
const NEXT_MORNING = new Date('2027-01-10T01:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: BEFORE_MIDNIGHT }));
afterAll(() => jest.useRealTimers());

function Today() {
  return <Text>{useDates().today}</Text>;
}

test("today changes after the branch's midnight", async () => {
  await renderScreen(Today);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('2027-01-10')).toBeOnTheScreen();
});

test('today is current as soon as the app resumes from the background', async () => {
  AppState.addEventListener.mockClear();
  await renderScreen(Today);
  jest.setSystemTime(NEXT_MORNING);

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

  expect(screen.getByText('2027-01-10')).toBeOnTheScreen();
});
