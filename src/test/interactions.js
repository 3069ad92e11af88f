import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitForDelay } from '../adapters/timers';
import { DOUBLE_TAP_INTERVAL_MS } from '../components/atoms/Button/DoubleTapSafeButton';

/** Presses the control with `role` and `name` once it is enabled, and flushes the updates. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await act(async () => {});
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Waits until every mounted `DoubleTapSafeButton` is enabled, or disabled for another reason. */
export function waitForDoubleTapInterval() {
  return act(() => waitForDelay(DOUBLE_TAP_INTERVAL_MS));
}

/** Types each value of `textsByLabel` into the input with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

/** Presses the button `name`, and then the button of the same name in the dialog that it opens. */
export async function confirmAction(name) {
  await pressButton(name);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
