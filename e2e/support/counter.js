import { getButton } from './app';
import { chooseOption } from './flows';

export async function typePin(page, pin) {
  for (const digit of pin) await getButton(page, digit).tap();
}

export async function unlockCounter(page, { name, pin }) {
  await chooseOption(page, name);
  await typePin(page, pin);
}
