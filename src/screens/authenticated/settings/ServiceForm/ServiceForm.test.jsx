import { screen, within } from '@testing-library/react-native';

import { BRANCH, buildBranch, buildService } from '../../../../test/builders';
import {
  confirmAction,
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { ServiceFormScreen } from '.';

const DENPASAR = buildBranch({ name: 'Denpasar', code: 'B2' });

function renderForm({ service, otherServices = [], branches = [BRANCH], stubs } = {}) {
  return renderScreen(ServiceFormScreen, {
    params: { serviceId: service?.id },
    records: { branches, services: service ? [service] : otherServices },
    stubs: { ...createRecordStubs('services', buildService), ...stubs },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
}

/** Presses Save and returns the server's newest service. */
async function saveService(server) {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
  return server.getRecords('services').at(-1);
}

/** Presses Save and returns the body of the update. */
async function saveChanges(server) {
  await saveService(server);
  return server.getRequests('PATCH /services/:id').at(-1).body;
}

test('creates a service', async () => {
  const { server } = await renderForm();

  await fillFields({ Name: 'Fade', Price: '65.000', Duration: '45', Commission: '12,5' });

  expect(await saveService(server)).toMatchObject({
    name: 'Fade',
    type: 'service',
    price: 65_000,
    durationMin: 45,
    commissionPct: 12.5,
  });
});

test('creates a product with tracked stock and no duration', async () => {
  const { server } = await renderForm();

  await pressControl('radio', 'Product');
  await setSwitch('Track stock', true);
  await fillFields({ Name: 'Pomade', Price: '85000', 'Low stock at': '5' });

  expect(await saveService(server)).toMatchObject({
    type: 'product',
    durationMin: 0,
    trackStock: true,
    lowStockThreshold: 5,
  });
});

test('requires a name and a price', async () => {
  await renderForm();

  await pressButton('Save');

  expect(screen.getAllByText('This field is required.')).toHaveLength(2);
});

test('shows what the barber earns', async () => {
  await renderForm();

  await fillFields({ Price: '60000', Commission: '40' });

  expect(screen.getByText(/a barber earns Rp24\.000/)).toBeOnTheScreen();
});

test('keeps the spelling of an existing category', async () => {
  const { server } = await renderForm({ otherServices: [buildService({ category: 'Shave' })] });

  await fillFields({ Name: 'Beard trim', Price: '30000', Category: ' shave ' });

  expect((await saveService(server)).category).toBe('Shave');
});

test('saves a price of 0 for one branch', async () => {
  const { server } = await renderForm({ service: buildService(), branches: [BRANCH, DENPASAR] });

  await fillFields({ 'Price at Denpasar': '0' });

  expect(await saveChanges(server)).toEqual({
    branchPriceChanges: [{ branchId: DENPASAR.id, price: 0 }],
  });
});

test('removes a branch price that is cleared', async () => {
  const service = buildService({ branchPrices: [{ branchId: BRANCH.id, price: 60_000 }] });
  const { server } = await renderForm({ service });

  await fillFields({ 'Price at Kemang': '' });

  expect(await saveChanges(server)).toEqual({
    branchPriceChanges: [{ branchId: BRANCH.id, price: null }],
  });
});

test('keeps the price of an archived branch', async () => {
  const branchPrices = [{ branchId: DENPASAR.id, price: 60_000 }];
  const branches = [BRANCH, { ...DENPASAR, archived: true }];
  const { server } = await renderForm({ service: buildService({ branchPrices }), branches });

  await fillFields({ Price: '55000' });

  expect((await saveService(server)).branchPrices).toEqual(branchPrices);
});

test('stores the corrected price after a lost response', async () => {
  const device = await renderForm();
  await fillFields({ Name: 'Fade', Price: '15000' });
  await pressAndLoseResponse(device, 'Save');

  await fillFields({ Price: '150000' });
  await saveService(device.server);

  expect(device.server.getRecords('services')).toMatchObject([{ price: 150_000 }]);
});

test('stores a price that is changed back after a lost response', async () => {
  const device = await renderForm({ service: buildService({ price: 50_000 }) });
  await fillFields({ Price: '5000' });
  await pressAndLoseResponse(device, 'Save');

  await fillFields({ Price: '50000' });

  expect((await saveService(device.server)).price).toBe(50_000);
});

test("renaming keeps another phone's new price", async () => {
  const service = buildService({ price: 50_000 });
  const { server, sync } = await renderForm({ service });
  server.saveRecord('services', { ...service, price: 60_000 });
  await sync();

  await fillFields({ Name: 'Classic cut' });

  expect(await saveService(server)).toMatchObject({ name: 'Classic cut', price: 60_000 });
});

test('points out a name that another item has', async () => {
  await renderForm({ otherServices: [buildService({ name: 'Haircut' })] });

  await fillFields({ Name: ' haircut' });

  expect(screen.getByText('Haircut is already on the list')).toBeOnTheScreen();
});

test.each([
  { label: 'Archive', archived: true, message: 'Haircut archived' },
  { label: 'Restore', archived: false, message: 'Haircut restored' },
])('$label sets archived to $archived', async ({ label, archived, message }) => {
  const { server } = await renderForm({ service: buildService({ archived: !archived }) });

  await confirmAction(label);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(server.getRecords('services')[0].archived).toBe(archived);
});

test('closes after a deletion without asking about unsaved edits', async () => {
  const service = buildService();
  const { server, network, getCurrentRoute } = await renderForm({ service });
  server.stubRoute('DELETE /services/:id', () => {
    server.deleteRecord('services', service.id);
    return service;
  });
  network.setSwitches({ delayMs: 1 });
  await fillFields({ Price: '1' });

  await confirmAction('Delete');

  expect(await screen.findByText('Haircut deleted')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Home');
});

test('says so when a sold service is archived instead of deleted', async () => {
  const service = buildService();
  await renderForm({ service, stubs: { 'DELETE /services/:id': { ...service, archived: true } } });

  await confirmAction('Delete');

  expect(await screen.findByText('Haircut has past sales, so it was archived')).toBeOnTheScreen();
});

test.each(['Save', 'Archive', 'Delete'])('disables %s offline', async (name) => {
  const { goOffline } = await renderForm({ service: buildService() });

  await goOffline();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('the picture', () => {
  const SERVICE = buildService({ name: 'Beard trim' });

  test('is uploaded before the item refers to it', async () => {
    const device = await renderForm({ service: SERVICE });
    await pickPicture(device, 'Choose a photo', 'beard');

    const { pictureId: id } = await saveChanges(device.server);

    expect(await listUploads(device.server)).toEqual([{ id, kind: 'item', content: 'beard' }]);
  });

  test('previews the typed name and price', async () => {
    await renderForm();

    await fillFields({ Name: 'Fade', Price: '65.000' });

    const preview = within(screen.getByLabelText('Preview of the POS tile'));
    expect(preview.getAllByText(/^(Fade|65.000)$/)).toHaveLength(2);
  });

  test('keeps the suggested color when only a glyph is chosen', async () => {
    const { server } = await renderForm({ service: SERVICE });
    await pressButton(/^Icon and color/);

    await pressControl('radio', 'Crown');
    await pressButton('Done');

    expect(await saveChanges(server)).toEqual({ glyph: 'crown-outline' });
  });

  test('returns to the suggestion', async () => {
    const { server } = await renderForm({ service: { ...SERVICE, glyph: 'waves', color: 'plum' } });
    await pressButton(/^Icon and color/);

    await setSwitch('Suggested from the name', true);
    await pressButton('Done');

    expect(await saveChanges(server)).toEqual({ glyph: null, color: null });
  });
});
