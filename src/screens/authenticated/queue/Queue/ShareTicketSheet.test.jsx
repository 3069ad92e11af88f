import { screen } from '@testing-library/react-native';

import { BRANCH, buildCustomer } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildTicket } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { QueueScreen } from '.';

const CUSTOMER = buildCustomer({ phone: '+6281234567890' });

async function openTicket(publicSlug) {
  const queue = [buildTicket({ name: 'Yoga', customerId: CUSTOMER.id, publicToken: 'token' })];
  const device = await renderScreen(QueueScreen, {
    role: 'cashier',
    records: { queue, customers: [CUSTOMER], branches: [{ ...BRANCH, publicSlug }] },
  });
  await device.goOffline();
  await pressButton(/Yoga/);
  return device;
}

test("drafts a WhatsApp message with the ticket's link, also offline", async () => {
  const { adapters } = await openTicket('senja');

  await pressButton(/QR code and slip/);
  await pressButton('WhatsApp');

  expect(adapters.sharing.shares).toMatchObject([
    { phone: CUSTOMER.phone, text: expect.stringMatching(/\/shop\/senja\/ticket\/token$/) },
  ]);
});

test('offers no QR code in a branch that is not published', async () => {
  await openTicket(null);

  expect(screen.queryByText('QR code and slip')).toBeNull();
});
