import { fireEvent, render, screen } from '@testing-library/react-native';

import { createTouchEvent, pressButton, tapControl } from '../../../test/interactions';
import { SwitchRow } from '../../molecules/SwitchRow/SwitchRow';
import { Touchable } from './Touchable';

/** Returns the names of the controls that have acted, in order. */
function renderControls() {
  const actions = [];
  const buildProps = (name) => ({ accessibilityLabel: name, onPress: () => actions.push(name) });
  render(
    <>
      <Touchable {...buildProps('Pay')} />
      <Touchable {...buildProps('Trash')} />
      <Touchable repeatable {...buildProps('Plus')} />
      <SwitchRow title="Split" value={false} onChange={() => actions.push('Split')} />
    </>,
  );
  return actions;
}

function tapSwitch(touch) {
  fireEvent(screen.getByRole('switch'), 'touchStart', createTouchEvent(touch));
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
}

test.each([
  ['the same control', 'Pay', { delayMs: 120 }],
  ['another control', 'Trash', { delayMs: 400 }],
  ['a repeatable control', 'Plus', { delayMs: 400 }],
  ['a slightly different position', 'Trash', { delayMs: 120, pageX: 212, pageY: 391 }],
])('ignores a second tap on %s', async (_, name, touch) => {
  const actions = renderControls();

  await tapControl('button', 'Pay');
  await tapControl('button', name, touch);

  expect(actions).toEqual(['Pay']);
});

test.each([
  ['a fast tap on the adjacent control', { delayMs: 80, pageX: 244 }],
  ['a later tap at the same position', { delayMs: 500 }],
])('accepts %s', async (_, touch) => {
  const actions = renderControls();

  await tapControl('button', 'Pay');
  await tapControl('button', 'Trash', touch);

  expect(actions).toEqual(['Pay', 'Trash']);
});

test('counts every tap on a repeatable control', async () => {
  const actions = renderControls();

  await tapControl('button', 'Plus');
  await tapControl('button', 'Plus', { delayMs: 80 });

  expect(actions).toEqual(['Plus', 'Plus']);
});

test('ignores a control that replaces a repeatable one', async () => {
  const actions = renderControls();

  await tapControl('button', 'Plus');
  await tapControl('button', 'Trash', { delayMs: 200 });

  expect(actions).toEqual(['Plus']);
});

test('an ignored tap does not extend the interval', async () => {
  const actions = renderControls();

  await tapControl('button', 'Pay');
  await tapControl('button', 'Trash', { delayMs: 300 });
  await tapControl('button', 'Trash', { delayMs: 300 });

  expect(actions).toEqual(['Pay', 'Trash']);
});

test("accepts a screen reader's press, which has no position", async () => {
  const actions = renderControls();

  await tapControl('button', 'Pay');
  await pressButton('Trash');

  expect(actions).toEqual(['Pay', 'Trash']);
});

test.each([
  [200, ['Pay']],
  [600, ['Pay', 'Split']],
])('a touch on a switch after %i ms gives %j', async (delayMs, expectedActions) => {
  const actions = renderControls();

  await tapControl('button', 'Pay');
  tapSwitch({ delayMs });

  expect(actions).toEqual(expectedActions);
});
