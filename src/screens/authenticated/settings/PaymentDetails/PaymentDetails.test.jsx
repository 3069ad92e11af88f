import { act, screen } from '@testing-library/react-native';

import { BRANCH, BUSINESS, createErrorResponse } from '../../../../test/builders';
import { holdRoute } from '../../../../test/holdRoute';
import { fillFields, pressAndLoseResponse, pressButton } from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { renderScreen } from '../../../../test/renderScreen';
import { PaymentDetailsScreen } from '.';

const ACCOUNT = { bankName: 'BCA', bankAccountNumber: '1234567890', bankAccountHolder: 'Raka' };

function renderForm(businessFields, records) {
  const business = { ...BUSINESS, ...businessFields };
  return renderScreen(PaymentDetailsScreen, {
    records: { business, ...records },
    pictures: { qris: 'stored code' },
    stubs: { 'PATCH /business': ({ body }) => ({ ...business, ...body }) },
  });
}

/** Presses Save and returns the body of the update. */
async function saveChanges(server) {
  await pressButton('Save');
  await screen.findByText('Payment details saved');
  return server.getRequests('PATCH /business').at(-1).body;
}

describe('the QRIS picture', () => {
  test('is uploaded, and then set on the business', async () => {
    const device = await renderForm();
    await pickPicture(device, 'Choose a picture', 'code');

    const { qrisPictureId: id } = await saveChanges(device.server);

    expect(await listUploads(device.server)).toEqual([{ id, kind: 'qris', content: 'code' }]);
  });

  test('stays when the picker is cancelled', async () => {
    const device = await renderForm({ qrisPictureId: 'qris' });

    await pickPicture(device, 'Change picture', null);

    expect(await saveChanges(device.server)).toEqual({});
  });

  test('is removed with null', async () => {
    const { server } = await renderForm({ qrisPictureId: 'qris' });

    await pressButton('Remove picture');

    expect(await saveChanges(server)).toEqual({ qrisPictureId: null });
  });

  test('is not uploaded when it was picked and then removed', async () => {
    const device = await renderForm();
    await pickPicture(device, 'Choose a picture', 'code');
    await pressButton('Remove picture');

    await saveChanges(device.server);

    expect(await listUploads(device.server)).toEqual([]);
  });

  test('keeps its id when a lost response is retried', async () => {
    const device = await renderForm();
    await pickPicture(device, 'Choose a picture', 'code');
    await pressAndLoseResponse(device, 'Save');

    const { qrisPictureId: id } = await saveChanges(device.server);

    expect(await listUploads(device.server)).toMatchObject([{ id }, { id }]);
  });

  test('says so when the phone cannot open the file', async () => {
    const { adapters } = await renderForm();
    adapters.picturePicker.isUnreadable = true;

    await pressButton('Choose a picture');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be opened/);
  });

  test("shows the server's rejection of the file, and saves nothing", async () => {
    const device = await renderForm();
    const rejection = createErrorResponse(422, 'picture_unreadable', 'Not a picture.');
    device.server.stubRoute('PUT /pictures/:id', rejection);
    await pickPicture(device, 'Choose a picture', 'code');

    await pressButton('Save');

    expect(await screen.findByText('Not a picture.')).toBeOnTheScreen();
    expect(device.server.getRequests('PATCH /business')).toEqual([]);
  });

  test('can be picked offline and saved once online', async () => {
    const device = await renderForm();
    await device.goOffline();
    await pickPicture(device, 'Choose a picture', 'code');

    await device.goOnline();

    expect(await saveChanges(device.server)).toEqual({ qrisPictureId: expect.any(String) });
  });

  test('is not discarded without a question', async () => {
    const device = await renderForm();
    await pickPicture(device, 'Choose a picture', 'code');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('names the branches that do not use it', async () => {
    await renderForm({}, { branches: [{ ...BRANCH, qrisPictureId: 'qris' }] });

    expect(screen.getByText(/own picture instead: Kemang/)).toBeOnTheScreen();
  });
});

describe('during the upload', () => {
  async function startUpload() {
    const device = await renderForm();
    const upload = holdRoute(device.server, 'PUT /pictures/:id', ({ config, params }) => {
      config.onUploadProgress({ progress: 0.4 });
      return params;
    });
    await pickPicture(device, 'Choose a picture', 'code');
    await pressButton('Save');
    return { ...device, upload };
  }

  test('the form shows the progress', async () => {
    await startUpload();

    expect(screen.getByText('Uploading the picture: 40%')).toBeOnTheScreen();
  });

  test('a second tap on Save sends nothing', async () => {
    const { server, upload } = await startUpload();

    await pressButton('Save');
    await act(async () => upload.release());

    expect(await listUploads(server)).toHaveLength(1);
  });
});

describe('the bank account', () => {
  test('is sent whole when one field changes', async () => {
    const { server } = await renderForm(ACCOUNT);

    await fillFields({ 'Account number': '555 000 111' });

    expect(await saveChanges(server)).toEqual({ ...ACCOUNT, bankAccountNumber: '555 000 111' });
  });

  test('is removed by emptying its fields', async () => {
    const { server } = await renderForm(ACCOUNT);

    await fillFields({ Bank: '', 'Account number': ' ', 'Account holder': '' });

    expect(await saveChanges(server)).toEqual({
      bankName: null,
      bankAccountNumber: null,
      bankAccountHolder: null,
    });
  });

  test.each([
    [{ 'Account number': '1234567890' }, /required/],
    [{ Bank: 'BCA' }, /required/],
    [{ Bank: 'BCA', 'Account number': '12a4' }, /digits only/],
  ])('rejects %j', async (fields, expectedError) => {
    await renderForm();
    await fillFields(fields);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

test('a business that release 1.0 stored opens with nothing to save', async () => {
  const fieldNames = ['qrisPictureId', ...Object.keys(ACCOUNT)];
  const { server } = await renderForm(Object.fromEntries(fieldNames.map((name) => [name])));

  expect(await saveChanges(server)).toEqual({});
});
