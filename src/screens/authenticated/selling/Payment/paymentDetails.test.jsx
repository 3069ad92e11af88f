import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { BRANCH, BUSINESS, createErrorResponse } from '../../../../test/builders';
import { buildCart, HAIRCUT } from '../../../../test/carts';
import { fillFields, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { listShownPictures } from '../../../../test/pictures';
import { renderSaleScreen } from '../../../../test/saleScreens';

jest.mock('expo-keep-awake');

const SHOP = {
  ...BUSINESS,
  qrisPictureId: 'shop',
  bankName: 'BCA',
  bankAccountNumber: '1234567890',
  bankAccountHolder: 'Raka',
};

async function renderPayment(methodName, records) {
  const device = await renderSaleScreen('Payment', {
    cart: buildCart([HAIRCUT]),
    records: { business: SHOP, ...records },
    pictures: { shop: 'shop code', branch: 'branch code' },
  });
  await pressControl('radio', methodName);
  return device;
}

const showCode = () => pressButton(/^Show the QRIS code/);
const queryCode = () => screen.queryByLabelText('QRIS code', { exact: true });

test("shows the shop's code offline, with its name and the amount", async () => {
  const { goOffline } = await renderPayment('QRIS');
  await goOffline();

  await showCode();

  expect(listShownPictures()).toEqual(['shop code']);
  expect(screen.getByText('Pangkas Jaya')).toBeOnTheScreen();
  expect(screen.getByText('Rp50.000')).toBeOnTheScreen();
});

test("shows the branch's own code instead", async () => {
  await renderPayment('QRIS', { branches: [{ ...BRANCH, qrisPictureId: 'branch' }] });

  await showCode();

  expect(listShownPictures()).toEqual(['branch code']);
});

test('asks for only the non-cash part of a split', async () => {
  await renderPayment('QRIS');
  await setSwitch('Part in cash', true);
  await fillFields({ 'Cash part': '20000' });

  await showCode();

  expect(screen.getByText('Rp30.000')).toBeOnTheScreen();
});

test('does not show the code until a split has its amount', async () => {
  await renderPayment('QRIS');

  await setSwitch('Part in cash', true);

  expect(screen.getByRole('button', { name: /^Show the QRIS code/ })).toBeDisabled();
});

test('keeps the screen awake while the code is shown', async () => {
  await renderPayment('QRIS');
  useKeepAwake.mockClear();

  await showCode();

  expect(useKeepAwake).toHaveBeenCalledWith('qris', expect.anything());
});

test("Android's Back closes the code and stays on Payment", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderPayment('QRIS');
  await showCode();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(queryCode()).toBeNull();
  expect(screen.getByRole('button', { name: /^Confirm Rp/ })).toBeOnTheScreen();
});

test.each([
  ['business', SHOP],
  ['branches', BRANCH],
])('hides the old code when a new one in %s is not downloaded', async (collection, record) => {
  const { server, syncPictures } = await renderPayment('QRIS');
  await showCode();
  server.stubRoute('GET /pictures/new', createErrorResponse(503, 'unavailable', 'Try later.'));

  server.saveRecord(collection, { ...record, qrisPictureId: 'new' });
  await syncPictures();

  expect(listShownPictures()).toEqual([]);
  expect(screen.getByText(/latest QRIS code isn't on this device/)).toBeOnTheScreen();
});

test('shows the bank account for a transfer', async () => {
  await renderPayment('Transfer');

  expect(screen.getByText('1234 5678 90')).toBeOnTheScreen();
});

test('joins a single last digit of the account number to the group before it', async () => {
  await renderPayment('Transfer', { business: { ...SHOP, bankAccountNumber: '1370012345678' } });

  expect(screen.getByText('1370 0123 45678')).toBeOnTheScreen();
});

test('sets no line limit on the account number, so that a long one wraps', async () => {
  await renderPayment('Transfer');

  expect(screen.getByText('1234 5678 90')).not.toHaveProp('numberOfLines');
});

test.each(['QRIS', 'Transfer'])('adds nothing to %s for a shop without details', async (method) => {
  await renderPayment(method, { business: BUSINESS });

  expect(screen.queryByText(/QRIS code|Account holder/)).toBeNull();
});
