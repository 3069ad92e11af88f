import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH, buildCustomer } from '../../../../test/builders';
import { convertToCounter, PINS, unlockCounter } from '../../../../test/counter';
import { pressButton } from '../../../../test/interactions';
import { buildTicket } from '../../../../test/queue';
import { renderApp } from '../../../../test/renderApp';

const CUSTOMER = buildCustomer({ phone: '+6281234567890', notes: 'Low fade' });

function renderCounter(status) {
  const ticket = buildTicket({
    status,
    name: 'Yoga',
    customerId: CUSTOMER.id,
    publicToken: 'token',
  });
  return renderApp({
    pins: PINS,
    records: {
      queue: [ticket],
      customers: [CUSTOMER],
      branches: [{ ...BRANCH, publicSlug: 'senja' }],
    },
    async prepare(device) {
      await convertToCounter(device);
      await unlockCounter(device, BARBER);
    },
  });
}

test('can neither charge a ticket nor finish it without a sale', async () => {
  await renderCounter('in_service');

  await pressButton(/Yoga/);

  expect(screen.queryByText(/Send to POS|Finish without a sale/)).toBeNull();
});

test('has no next step for a ticket in service', async () => {
  await renderCounter('in_service');

  expect(screen.getByText('Yoga')).toBeOnTheScreen();
  expect(screen.queryByText('Change barber')).toBeNull();
});

test('does not see the haircut note of a ticket that is not theirs', async () => {
  await renderCounter('waiting');

  await pressButton(/Yoga/);

  expect(screen.queryByText('Low fade')).toBeNull();
});

test('adds a ticket without access to the saved customers', async () => {
  await renderCounter('waiting');

  await pressButton('Add');

  expect(screen.getByRole('button', { name: 'Add ticket' })).toBeOnTheScreen();
  expect(screen.queryByText('Choose a saved customer')).toBeNull();
});

test("drafts a ticket's WhatsApp message without the customer's phone", async () => {
  const { adapters } = await renderCounter('waiting');

  await pressButton(/Yoga/);
  await pressButton(/QR code and slip/);
  await pressButton('WhatsApp');

  expect(adapters.sharing.shares).toMatchObject([{ type: 'whatsapp', phone: undefined }]);
});
