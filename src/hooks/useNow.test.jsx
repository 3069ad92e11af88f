import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RuntimeContext } from '../runtime/RuntimeContext';
import { useNow } from './useNow';
import { IsPausedContext } from './useStore';

const RUNTIME = { clock: { getNow: () => new Date() } };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T03:00:00Z') }));
afterAll(() => jest.useRealTimers());

function Minute() {
  return <Text>{useNow().getUTCMinutes()}</Text>;
}

const buildTab = ({ isPaused }) => (
  <RuntimeContext value={RUNTIME}>
    <IsPausedContext value={isPaused}>
      <Minute />
    </IsPausedContext>
  </RuntimeContext>
);

function renderAfterThreeMinutes({ isPaused }) {
  render(buildTab({ isPaused }));
  act(() => jest.advanceTimersByTime(3 * 60_000));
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
  renderAfterThreeMinutes({ isPaused: true });

  screen.rerender(buildTab({ isPaused: false }));

  expect(screen.getByText('3')).toBeOnTheScreen();
});
