import { screen, waitFor } from '@testing-library/react-native';

import { buildCustomer } from '../../../../../test/builders';
import { fillFields, pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { CustomerPicker } from '.';

const BUDI = buildCustomer({ phone: '+6281200000001' });

async function renderPicker(customers = [BUDI]) {
  const onSelect = jest.fn();
  const device = await renderScreen(
    () => <CustomerPicker onSelect={onSelect} onClose={jest.fn()} />,
    { records: { customers } },
  );
  return { ...device, onSelect };
}

async function quickAddCustomer(name) {
  await fillFields({ 'Search by name or phone': name });
  await pressButton(/New customer/);
  await pressButton('Save and choose');
}

test('chooses a customer', async () => {
  const { onSelect } = await renderPicker();

  await pressButton(/Budi Santoso/);

  expect(onSelect).toHaveBeenCalledWith(BUDI);
});

test('chooses a walk-in as null', async () => {
  const { onSelect } = await renderPicker();

  await pressButton(/Walk-in/);

  expect(onSelect).toHaveBeenCalledWith(null);
});

test('does not offer an archived customer', async () => {
  await renderPicker([{ ...BUDI, archived: true }]);

  expect(screen.getByText('No customers yet')).toBeOnTheScreen();
});

test('quick-adds and chooses the searched name while offline', async () => {
  const { onSelect, goOffline } = await renderPicker();
  await goOffline();

  await quickAddCustomer('Yoga');

  await waitFor(() =>
    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ name: 'Yoga' })),
  );
});

test('keeps the typed name when the device cannot store it', async () => {
  const { adapters } = await renderPicker();
  adapters.keyValueStorage.failsWrites = true;

  await quickAddCustomer('Yoga');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yoga');
});

test('offers the customer who already has the typed phone', async () => {
  const { onSelect } = await renderPicker();
  await pressButton(/New customer/);

  await fillFields({ Phone: '0812 0000 0001' });
  await pressButton(/Choose this customer/);

  expect(onSelect).toHaveBeenCalledWith(BUDI);
});

describe('an archived customer found by a search', () => {
  async function chooseArchivedCustomer() {
    const device = await renderPicker([{ ...BUDI, archived: true }]);
    await fillFields({ 'Search by name or phone': 'santoso' });
    await pressButton(/Budi Santoso/);
    return device;
  }

  test('is restored and chosen', async () => {
    const { onSelect, server } = await chooseArchivedCustomer();
    server.stubRoute('PATCH /customers/:id', BUDI);

    await pressButton('Restore');

    expect(server.getRequests('PATCH /customers/:id')[0].body).toEqual({ archived: false });
    expect(onSelect).toHaveBeenCalledWith(BUDI);
  });

  test('can be chosen offline', async () => {
    const { onSelect, goOffline } = await chooseArchivedCustomer();
    await goOffline();

    await pressButton('Choose');

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: BUDI.id }));
  });
});
