import { screen } from '@testing-library/react-native';

import { BUSINESS } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { renderScreen } from '../../../../test/renderScreen';
import { BusinessProfileScreen } from '.';

test('saves the name and the receipt footer', async () => {
  const { server } = await renderScreen(BusinessProfileScreen, {
    stubs: { 'PATCH /business': BUSINESS },
  });

  await fillFields({ 'Business name': 'Pangkas Senja', 'Receipt footer': 'Sampai jumpa!' });
  await pressButton('Save');

  expect(await screen.findByText('Business profile saved')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /business')[0].body).toEqual({
    name: 'Pangkas Senja',
    receiptFooter: 'Sampai jumpa!',
  });
});

test('shows the typed footer on the example receipt', async () => {
  await renderScreen(BusinessProfileScreen);

  await fillFields({ 'Receipt footer': 'Sampai jumpa!' });

  expect(screen.getByText('Sampai jumpa!')).toBeOnTheScreen();
});

test('disables Save offline and says why', async () => {
  const { goOffline } = await renderScreen(BusinessProfileScreen);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('saves the logo', async () => {
  const device = await renderScreen(BusinessProfileScreen, {
    stubs: { 'PATCH /business': BUSINESS },
  });
  await pickPicture(device, 'Choose a logo', 'pole');

  await pressButton('Save');

  await screen.findByText('Business profile saved');
  const { logoId: id } = device.server.getRequests('PATCH /business')[0].body;
  expect(await listUploads(device.server)).toEqual([{ id, kind: 'logo', content: 'pole' }]);
});
