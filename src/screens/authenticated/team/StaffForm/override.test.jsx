import { screen } from '@testing-library/react-native';

import { ADMIN, BARBER, buildService, buildStaff } from '../../../../test/builders';
import { fillFields, pressButton, setSwitch } from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffFormScreen } from '.';

const SWITCH_LABEL = 'Also applies to products';
const POMADE = buildService({ name: 'Pomade', type: 'product', price: 85_000, commissionPct: 10 });

function renderForm(commissionPct) {
  return renderScreen(StaffFormScreen, {
    params: { staffId: BARBER.id },
    records: { staff: [ADMIN, { ...BARBER, commissionPct }], services: [POMADE] },
    stubs: { ...createRecordStubs('staff', buildStaff), 'GET /shifts': { items: [] } },
  });
}

test('offers to leave products out as soon as an override is entered', async () => {
  await renderForm(null);
  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();

  await fillFields({ 'Commission override': '45' });

  expect(screen.getByLabelText(SWITCH_LABEL)).toBeOnTheScreen();
});

test.each([
  [true, 'Rp38.250'],
  [false, 'Rp8.500'],
])('with the switch at %s, the example pays %s on a product', async (isOn, amount) => {
  await renderForm(45);

  await setSwitch(SWITCH_LABEL, isOn);

  expect(screen.getByText(`Pomade at Rp85.000 earns ${amount}.`)).toBeOnTheScreen();
});

test('saves an override that leaves products out', async () => {
  const { server } = await renderForm(45);

  await setSwitch(SWITCH_LABEL, false);
  await pressButton('Save');
  await screen.findByText(/ saved$/);

  expect(server.getRequests('PATCH /staff/:id')[0].body).toEqual({
    overrideAppliesToProducts: false,
  });
});
