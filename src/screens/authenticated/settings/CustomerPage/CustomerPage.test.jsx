import { screen } from '@testing-library/react-native';

import { createQrCodeUri } from '../../../../domain/qrCode';
import { BRANCH, BUSINESS, createErrorResponse } from '../../../../test/builders';
import { pressButton, setSwitch } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomerPageScreen } from '.';

function renderPage(publicSlug, business = BUSINESS) {
  const branch = { ...BRANCH, publicSlug };
  const saveBranch = ({ server, body }) => server.saveRecord('branches', { ...branch, ...body });
  return renderScreen(CustomerPageScreen, {
    records: { business, branches: [branch] },
    stubs: { 'PATCH /branches/:id': saveBranch },
  });
}

test('publishes the branch under a suggested address', async () => {
  await renderPage(null);

  await setSwitch('Publish this branch', true);
  await pressButton('Save');

  expect(screen.getByText('http://localhost:8000/shop/pangkas-jaya-kemang')).toBeOnTheScreen();
});

test('takes the page down', async () => {
  const { server } = await renderPage('senja');

  await setSwitch('Publish this branch', false);
  await pressButton('Save');

  expect(server.getRequests('PATCH /branches/:id')[0].body).toEqual({ publicSlug: null });
});

test('shows at the field that an address is taken', async () => {
  const { server } = await renderPage(null);
  server.stubRoute('PATCH /branches/:id', () => {
    const fields = { publicSlug: 'Choose another address.' };
    throw createErrorResponse(409, 'slug_taken', 'Rejected', { fields });
  });

  await setSwitch('Publish this branch', true);
  await pressButton('Save');

  expect(screen.getByText('Choose another address.')).toBeOnTheScreen();
});

test("shares a poster with the page's QR code", async () => {
  const { adapters } = await renderPage('senja');

  await pressButton(/QR poster/);

  const qrCodeUri = createQrCodeUri('http://localhost:8000/shop/senja');
  expect(adapters.pdf.documents[0].html).toContain(qrCodeUri);
  expect(adapters.sharing.shares).toMatchObject([{ uri: 'file:///cache/senja-poster.pdf' }]);
});

test('escapes the business name on the poster', async () => {
  const { adapters } = await renderPage('senja', { ...BUSINESS, name: '<b>Senja' });

  await pressButton(/QR poster/);

  expect(adapters.pdf.documents[0].html).toContain('<h1>&lt;b&gt;Senja</h1>');
});
