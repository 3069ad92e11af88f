import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import { RuntimeContext } from '../runtime/RuntimeContext';
import { useNow } from './useNow';
import { PauseStoreContext } from './useStore';

const RUNTIME = { clock: { getNow: () => new Date() } };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T03:00:00Z') }));
afterAll(() => jest.useRealTimers());

function Minute() {
  return <Text>{useNow().getUTCMinutes()}</Text>;
}

function renderAfterThreeMinutes({ isPaused }) {
  const pauseStore = createStore(() => isPaused);
  render(
    <RuntimeContext value={RUNTIME}>
      <PauseStoreContext value={pauseStore}>
        <Minute />
      </PauseStoreContext>
    </RuntimeContext>,
  );
  act(() => jest.advanceTimersByTime(3 * 60_000));
  return pauseStore;
}

test('advances in a visible tab', () => {
  renderAfterThreeMinutes({ isPaused: false });

  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('does not advance in a hidden tab', () => {
  renderAfterThreeMinutes({ isPaused: true });

  expect(screen.getByText('0')).toBeOnTheScreen();
});

test('catches up when its tab returns', () => {
  const pauseStore = renderAfterThreeMinutes({ isPaused: true });

  act(() => pauseStore.setState(false, true));

  expect(screen.getByText('3')).toBeOnTheScreen();
});
