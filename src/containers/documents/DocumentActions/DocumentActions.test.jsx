import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUSINESS } from '../../../test/builders';
import { buildReceipt } from '../../../test/documents';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { DocumentActions } from './DocumentActions';

const PRINTER = { address: '66:32:A1:0B:4E:7C', name: 'RPP02N', paperWidthMm: 58 };

function renderActions() {
  return renderScreen(() => <DocumentActions document={buildReceipt()} />, {
    prepare: ({ runtime }) => runtime.preferencesStore.setState({ printer: PRINTER }),
  });
}

test('explains a permission failure during printing', async () => {
  const { adapters } = await renderActions();
  adapters.printer.errorCode = 'permission_denied';

  await pressButton('Print');

  expect(screen.getByRole('alert')).toHaveTextContent(/Bluetooth not allowed/);
});

test('opens WhatsApp only after the print job has ended', async () => {
  const { adapters } = await renderActions();
  let finishJob;
  adapters.printer.print = () => new Promise((resolve) => (finishJob = resolve));
  const openDraft = jest.spyOn(adapters.sharing, 'openWhatsAppDraft');
  await pressButton('Print');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'WhatsApp' }));
  });
  expect(openDraft).not.toHaveBeenCalled();

  await act(async () => finishJob());
  expect(openDraft).toHaveBeenCalled();
});

test('embeds the logo in the PDF while offline', async () => {
  const { adapters, goOffline } = await renderScreen(
    () => <DocumentActions document={buildReceipt()} />,
    { records: { business: { ...BUSINESS, logoId: 'logo' } }, pictures: { logo: 'pole' } },
  );
  const createFile = jest.spyOn(adapters.pdf, 'createFile');
  await goOffline();

  await pressButton('Share PDF');

  expect(createFile.mock.lastCall[0].html).toContain(`base64,${btoa('pole')}"`);
});
