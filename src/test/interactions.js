import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../components/atoms/Touchable/tapFilter';

let touchTimestamp = 0;

/** Presses the control with `role` and `name` once it is enabled, and flushes the updates. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await act(async () => {});
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Returns a native touch event whose timestamp is `delayMs` after that of the previous one. */
export function createTouchEvent({
  delayMs = DOUBLE_TAP_INTERVAL_MS,
  pageX = 200,
  pageY = 400,
} = {}) {
  touchTimestamp += delayMs;
  return { nativeEvent: { pageX, pageY, timestamp: touchTimestamp } };
}

/** Like `pressControl`, with a position and a time. For `touch`, see `createTouchEvent`. */
export async function tapControl(role, name, touch) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control, createTouchEvent(touch)));
}

/** Taps one position twice. The button `secondName` has moved there by the second tap. */
export async function doubleTapButton(name, secondName = name) {
  await tapControl('button', name);
  await tapControl('button', secondName, { delayMs: 250 });
}

/** Types each value of `textsByLabel` into the input with that label. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export async function chooseTime(label, time) {
  await pressButton(label);
  await fillFields({ 'Picker value': time });
  await pressButton(/confirm picker/i);
}

export async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

/** Presses the button `name`, and then the button of the same name in the dialog that it opens. */
export async function confirmAction(name) {
  await pressButton(name);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

/** Presses the button `name`, whose request the server commits and whose response is lost. */
export async function pressAndLoseResponse({ network, sync }, name) {
  network.setSwitches({ isLosingResponses: true });
  await pressButton(name);
  await screen.findByText(/Check your connection/);
  network.setSwitches({ isLosingResponses: false });
  await sync();
}
