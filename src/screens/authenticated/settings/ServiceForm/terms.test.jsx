import { screen } from '@testing-library/react-native';

import { ADMIN, BARBER, buildService, buildStaff } from '../../../../test/builders';
import { fillFields, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { ServiceFormScreen } from '.';

const SENIOR = buildStaff({ name: 'Dimas', commissionPct: 50 });
const SENIOR_TERMS = { staffId: SENIOR.id, price: 70_000, commissionAmount: 30_000 };

function renderForm(fields) {
  const service = buildService({ price: 45_000, commissionPct: 40, ...fields });
  return renderScreen(ServiceFormScreen, {
    params: { serviceId: service.id },
    records: { services: [service], staff: [ADMIN, BARBER, SENIOR] },
    stubs: createRecordStubs('services', buildService),
  });
}

/** Presses Save and returns the body of the update. */
async function saveChanges(server) {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
  return server.getRequests('PATCH /services/:id').at(-1).body;
}

async function openBarber(name) {
  await pressButton(/More price options/);
  await pressButton(new RegExp(name));
}

test('saves a commission in rupiah', async () => {
  const { server } = await renderForm();

  await pressControl('radio', 'Rupiah per unit');
  await fillFields({ Commission: '15.000' });

  expect(await saveChanges(server)).toEqual({ commissionAmount: 15_000 });
});

test('removes the amount on a return to a percentage', async () => {
  const { server } = await renderForm({ commissionAmount: 15_000 });

  await pressControl('radio', 'A percentage');

  expect(await saveChanges(server)).toEqual({ commissionAmount: null, commissionPct: 40 });
});

test("saves a product's cost", async () => {
  const { server } = await renderForm({ type: 'product', durationMin: 0 });

  await fillFields({ 'Cost per unit': '28000' });

  expect(await saveChanges(server)).toEqual({ cost: 28_000 });
});

test('saves an open price', async () => {
  const { server } = await renderForm();

  await pressButton(/More price options/);
  await setSwitch('Open price', true);

  expect(await saveChanges(server)).toEqual({ isOpenPrice: true });
});

test('sends only the barber and the field that changed', async () => {
  const { server } = await renderForm({ barberPrices: [SENIOR_TERMS] });

  await openBarber('Agus');
  await fillFields({ 'Own price': '55000' });
  await pressButton('Apply');

  expect(await saveChanges(server)).toEqual({
    barberPriceChanges: [{ staffId: BARBER.id, price: 55_000 }],
  });
});

test("removes a barber's terms that are cleared", async () => {
  const { server } = await renderForm({ barberPrices: [SENIOR_TERMS] });

  await openBarber('Dimas');
  await fillFields({ 'Own price': '', 'Own commission per unit': '' });
  await pressButton('Apply');

  expect(await saveChanges(server)).toEqual({
    barberPriceChanges: [{ staffId: SENIOR.id, price: null, commissionAmount: null }],
  });
});

test("works out a barber's override on their own price", async () => {
  await renderForm();

  await openBarber('Dimas');
  await fillFields({ 'Own price': '70000' });

  expect(
    screen.getByText('The customer pays Rp70.000, and Dimas earns Rp35.000.'),
  ).toBeOnTheScreen();
});
