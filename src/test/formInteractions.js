import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';

export async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

/** Presses the button `name`, and then the button of the same name in the dialog that it opens. */
export async function confirmAction(name) {
  await pressButton(name);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
