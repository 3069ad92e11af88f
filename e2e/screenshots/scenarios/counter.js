/** A counter device: the demo shop's, and one from its setup until after it is revoked. */
import demoCounter from '../../../dev/demo-counter.json';
import { typePin, unlockCounter } from '../../support/counter';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToDemo,
  signInToNewShop,
  signInWith,
  tapButton,
  tapText,
  waitForLabel,
  waitForTabs,
} from '../steps';

const PIN = '2580';
const WRONG_PIN = '0000';

async function revokeDevice({ shop }) {
  const [device] = (await shop.admin.api.get('/devices')).items;
  await shop.admin.api.delete(`/devices/${device.id}`);
}

function openDemoCounter({ page }) {
  return page.evaluate(() => globalThis.klimisDev.openDemoCounter());
}

function enterPin(name, pin = demoCounter.pins[name]) {
  return ({ page }) => unlockCounter(page, { name, pin });
}

function typeDigits(digits) {
  return ({ page }) => typePin(page, digits);
}

export const COUNTER_SCENARIO = [
  { route: 'NoOperator', steps: [openDemoCounter, waitForLabel('counter:lock.tapName')] },
  { route: 'NoOperator', state: 'typing', steps: [enterPin('Sari', '00')] },
  { route: 'NoOperator', state: 'wrong-pin', steps: [typeDigits('00')] },
  { route: 'NoOperator', state: 'locked-out', steps: [enterPin('Agus', WRONG_PIN.repeat(5))] },
  { route: 'Pos', steps: [enterPin('Sari')] },
  { route: 'More' },
  {
    route: 'Shift',
    steps: [
      tapButton('counter:lock.action'),
      enterPin('Raka Pratama'),
      waitForTabs(),
      openRoute('Shift'),
    ],
  },
  {
    route: 'Queue',
    state: 'barber',
    steps: [openRoute('More'), tapButton('counter:lock.action'), enterPin('Dimas')],
  },
  { route: 'Attendance' },
  {
    state: 'admin-sign-in',
    steps: [tapButton('counter:lock.action'), tapButton('counter:adminSignIn.title')],
  },
  {
    route: 'Devices',
    steps: [signInToDemo('admin'), waitForTabs(), openRoute('Devices')],
  },
  { route: 'DeviceForm', steps: [tapText(demoCounter.name)] },
  { route: 'DeviceForm', state: 'remove', steps: [tapButton('counter:revoke.action')] },
];

export const COUNTER_SETUP_SCENARIO = [
  {
    route: 'Devices',
    state: 'empty',
    steps: [signInToNewShop(), openRoute('Devices')],
  },
  { route: 'CounterSetup', steps: [tapButton('counter:devices.useThisDevice')] },
  {
    route: 'CounterSetup',
    state: 'no-pin',
    steps: [tapButton('counter:setup.submit'), scrollToEnd()],
  },
  {
    route: 'CounterSetup',
    state: 'pin',
    steps: [tapText('Sari'), fillInput('counter:pins.newPin', PIN)],
  },
  {
    route: 'CounterSetup',
    state: 'confirm',
    steps: [
      tapButton('common:save'),
      waitForLabel('counter:pins.isSet'),
      tapButton('counter:setup.submit'),
    ],
  },
  {
    state: 'locked-offline',
    steps: [
      tapButton('counter:setup.confirm'),
      enterPin('Sari', PIN),
      waitForTabs(),
      setNetwork({ isOffline: true }),
      openRoute('Shift'),
      fillInput('shifts:drawer.openingCash', '100000'),
      tapButton('shifts:open.submit'),
      openRoute('More'),
      tapButton('counter:lock.action'),
    ],
  },
  { route: 'SignIn', state: 'revoked', steps: [revokeDevice, setNetwork({ isOffline: false })] },
  {
    route: 'SyncStatus',
    state: 'counter-entries',
    steps: [(app) => signInWith(app.shop.admin)(app), waitForTabs(), openRoute('SyncStatus')],
  },
];
