import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  BARBER,
  buildCustomer,
  buildStaff,
  createErrorResponse,
} from '../../../../test/builders';
import {
  listRequestBodies,
  renderSaleScreen,
  SALE,
  submitWithReason,
} from '../../../../test/corrections';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { SaleCorrectionScreen } from '.';

const RIZKY = buildStaff({ name: 'Rizky', role: 'barber', performsServices: true });
const CUSTOMER = buildCustomer({ name: 'Andi' });

async function renderCorrection(subject, { sale = SALE, response = sale } = {}) {
  const device = await renderSaleScreen(SaleCorrectionScreen, sale, {
    params: { subject },
    records: { staff: [ADMIN, BARBER, RIZKY], customers: [CUSTOMER] },
    stubs: { 'POST /transactions/:id/corrections': response },
  });
  await screen.findByText(sale.receiptNo);
  return { ...device, listBodies: () => listRequestBodies(device.server, sale, 'corrections') };
}

test('sends the new barber of a line', async () => {
  const { listBodies } = await renderCorrection('barber');

  await pressButton(/Haircut/);
  await pressControl('radio', /Rizky/);
  await submitWithReason('Save');

  expect(listBodies()).toMatchObject([
    { lines: [{ id: SALE.lines[0].id, barberId: RIZKY.id }], reason: 'Mistake' },
  ]);
});

test("moves the tip together with all of its barber's lines", async () => {
  const sale = { ...SALE, tipAmount: 5_000, tipBarberId: BARBER.id, tipBarberName: BARBER.name };
  const { listBodies } = await renderCorrection('barber', { sale });

  await pressButton(/Haircut/);
  await pressControl('radio', /Rizky/);
  await submitWithReason('Save');

  expect(listBodies()).toMatchObject([{ tipBarberId: RIZKY.id }]);
});

test('names the effect of a new payment on the drawer', async () => {
  await renderCorrection('payment');

  await pressControl('radio', 'QRIS');
  await fillFields({ 'Part paid in cash': '20000' });

  expect(screen.getByText(/drops by Rp70.000/)).toBeOnTheScreen();
});

test('sends no cash part with a cash payment', async () => {
  const sale = { ...SALE, method: 'qris', splitCashAmount: 20_000 };
  const { listBodies } = await renderCorrection('payment', { sale });

  await pressControl('radio', 'Cash');
  await submitWithReason('Save');

  expect(listBodies()).toMatchObject([{ method: 'cash', splitCashAmount: 0 }]);
});

test('sends the new customer', async () => {
  const { listBodies } = await renderCorrection('customer');

  await pressButton(/Walk-in/);
  await pressButton(/Andi/);
  await submitWithReason('Save');

  expect(listBodies()).toMatchObject([{ customerId: CUSTOMER.id }]);
});

test('shows what was stored when a retry has another method', async () => {
  let storedSale = null;
  function storeFirstCorrection({ body: { id, method, reason } }) {
    const changes = [{ field: 'method', oldValue: SALE.method, newValue: method }];
    storedSale ??= { ...SALE, method, corrections: [{ id, reason, changes }] };
    return storedSale;
  }
  const { network } = await renderCorrection('payment', { response: storeFirstCorrection });
  network.setSwitches({ isLosingResponses: true });
  await pressControl('radio', 'QRIS');
  await submitWithReason('Save');
  network.setSwitches({ isLosingResponses: false });

  await pressControl('radio', /transfer/i);
  await pressButton('Save');

  expect(await screen.findByText(/saved instead: .*Cash.*QRIS/)).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await renderCorrection('payment');

  await pressButton('Save');

  expect(screen.getByText('This field is required.')).toBeOnTheScreen();
});

test("shows the server's rejection", async () => {
  const response = createErrorResponse(422, 'correction_unchanged', 'Nothing has changed.');
  await renderCorrection('payment', { response });

  await submitWithReason('Save');

  expect(await screen.findByText('Nothing has changed.')).toBeOnTheScreen();
});

test('says so when another Admin has voided the sale', async () => {
  await renderCorrection('barber', { sale: { ...SALE, status: 'void', voidedByName: 'Wulan' } });

  expect(screen.getByText(/^Wulan voided it/)).toBeOnTheScreen();
});
