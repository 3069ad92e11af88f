import {
  ADMIN,
  BARBER,
  BRANCH,
  buildService,
  BUSINESS,
  createErrorResponse,
  HttpResponse,
} from '../test/builders';
import { holdRoute } from '../test/holdRoute';
import { startDevice } from '../test/startDevice';

const ROUTE = 'GET /pictures/:id';
const PICTURES = { qris: 'a', newQris: 'b', branchQris: 'c', logo: 'd', staff: 'e', item: 'f' };

const buildPictureResponse = () => new HttpResponse(200, new Uint8Array([1]).buffer, 'image/jpeg');
const listStoredIds = ({ adapters }) => Object.keys(adapters.pictureFiles.uris);
const listAvailableIds = ({ runtime }) => Object.keys(runtime.pictureCache.store.getState());
const listRequestedIds = ({ server }) => server.getRequests(ROUTE).map(({ params }) => params.id);

async function startShop(records = { business: { ...BUSINESS, qrisPictureId: 'qris' } }) {
  const device = await startDevice({ records, pictures: PICTURES });
  await device.syncPictures();
  return device;
}

function setBusinessFields({ server }, fields) {
  server.saveRecord('business', { ...BUSINESS, ...fields });
}

test('downloads every picture that the records refer to, QRIS first', async () => {
  const device = await startShop({
    services: [buildService({ pictureId: 'item' })],
    staff: [ADMIN, { ...BARBER, pictureId: 'staff' }],
    branches: [{ ...BRANCH, qrisPictureId: 'branchQris' }],
    business: { ...BUSINESS, logoId: 'logo', qrisPictureId: 'qris' },
  });

  expect(listStoredIds(device)).toEqual(['qris', 'branchQris', 'logo', 'staff', 'item']);
});

test('downloads a picture once', async () => {
  const device = await startShop();

  await device.syncPictures();

  expect(listRequestedIds(device)).toEqual(['qris']);
});

test('has its pictures after a restart without a connection', async () => {
  const device = await startShop();
  await device.goOffline();

  await device.restart();

  expect(listAvailableIds(device)).toEqual(['qris']);
});

test('deletes a picture that was replaced', async () => {
  const device = await startShop();

  setBusinessFields(device, { qrisPictureId: 'newQris' });
  await device.syncPictures();

  expect(listStoredIds(device)).toEqual(['newQris']);
});

test('a sync starts the downloads and does not wait for them', async () => {
  const device = await startShop({});
  const download = holdRoute(device.server, ROUTE, buildPictureResponse);
  setBusinessFields(device, { qrisPictureId: 'qris' });

  await device.sync();
  await download.received;

  expect(device.runtime.syncStore.getState()).toMatchObject({ isSyncing: false, error: null });
});

test('a new QRIS picture overtakes the photos that are waiting', async () => {
  const device = await startShop({});
  const download = holdRoute(device.server, ROUTE, buildPictureResponse);
  device.server.saveRecord('staff', { ...BARBER, pictureId: 'staff' });
  device.server.saveRecord('services', buildService({ pictureId: 'item' }));
  await device.sync();
  await download.received;

  setBusinessFields(device, { qrisPictureId: 'qris' });
  await device.sync();
  download.release();
  await device.syncPictures();

  expect(listRequestedIds(device)).toEqual(['staff', 'qris', 'item']);
});

describe.each([
  ['a server error', createErrorResponse(503, 'unavailable', 'Try later.')],
  ["a captive portal's page", new HttpResponse(200, '<p>Log in</p>', 'text/html')],
  ["a proxy's text", new HttpResponse(200, 'Log in', 'text/plain')],
])('after %s', (description, response) => {
  async function failQrisDownload() {
    const device = await startShop({});
    const removeStub = device.server.stubRoute('GET /pictures/qris', response);
    setBusinessFields(device, { qrisPictureId: 'qris', logoId: 'logo' });
    await device.syncPictures();
    removeStub();
    return device;
  }

  test('stores only the other pictures', async () => {
    expect(listStoredIds(await failQrisDownload())).toEqual(['logo']);
  });

  test('the next sync downloads the picture', async () => {
    const device = await failQrisDownload();

    await device.syncPictures();

    expect(listAvailableIds(device)).toContain('qris');
  });
});

test('does not offer a picture that could not be written', async () => {
  const device = await startShop({});
  device.adapters.pictureFiles.failsWrites = true;

  setBusinessFields(device, { qrisPictureId: 'qris' });
  await device.syncPictures();

  expect(listAvailableIds(device)).toEqual([]);
});

test('sign-out deletes the pictures', async () => {
  const device = await startShop();

  await device.runtime.sessionActions.signOut();

  expect(listStoredIds(device)).toEqual([]);
});

test('drops a picture that arrives after sign-out', async () => {
  const device = await startShop({});
  const download = holdRoute(device.server, ROUTE, buildPictureResponse);
  setBusinessFields(device, { qrisPictureId: 'qris' });
  await device.sync();
  await download.received;

  await device.runtime.sessionActions.signOut();
  download.release();
  await device.runtime.pictureCache.refresh();

  expect(listStoredIds(device)).toEqual([]);
});

test('a start deletes the files that an interrupted sign-out left', async () => {
  const device = await startDevice({ role: null });
  device.adapters.pictureFiles.uris = { qris: 'data:image/png;base64,' };

  await device.restart();

  expect(listStoredIds(device)).toEqual([]);
});
