import { ADMIN, BARBER, buildStaff, CASHIER, createSequentialId } from '../test/builders';
import {
  connectAdmin,
  convertToCounter,
  COUNTER_SHOP,
  getSession,
  revokeCounter,
  startCounter,
  unlockCounter,
  WRONG_PIN,
} from '../test/counter';
import { getCredentials, startDevice } from '../test/startDevice';

async function listDevices(device) {
  return (await (await connectAdmin(device)).get('/devices')).data.items;
}

describe('becoming a counter', () => {
  test("revokes the Admin's token and locks the device", async () => {
    const device = await startDevice(COUNTER_SHOP);
    const { accessToken } = getSession(device);

    await convertToCounter(device);

    const [logout] = device.server.getRequests('POST /auth/logout');
    expect(logout.headers.Authorization).toBe(`Bearer ${accessToken}`);
    expect(getSession(device)).toMatchObject({ staff: null, isLocked: true });
  });

  test('a retry after a lost response keeps one device, with the corrected name', async () => {
    const device = await startDevice(COUNTER_SHOP);
    const id = createSequentialId();
    device.network.setSwitches({ isLosingResponses: true });
    await expect(convertToCounter(device, { id })).rejects.toThrow();
    device.network.setSwitches({ isLosingResponses: false });

    await convertToCounter(device, { id, name: 'Till' });

    expect(await listDevices(device)).toMatchObject([{ id, name: 'Till' }]);
  });
});

describe('operators', () => {
  test('a restart locks the counter, and a PIN opens it offline', async () => {
    const device = await startCounter();
    await unlockCounter(device, CASHIER);
    await device.goOffline();

    await device.restart();

    expect(getSession(device)).toMatchObject({ staff: null, isLocked: true });
    expect(await unlockCounter(device, BARBER)).toBe(true);
  });

  test('a change of operator downloads nothing', async () => {
    const device = await startCounter();
    await unlockCounter(device, CASHIER);
    const pullCount = device.server.getRequests('GET /sync').length;

    await unlockCounter(device, ADMIN);

    expect(device.server.getRequests('GET /sync')).toHaveLength(pullCount);
  });

  test("the next operator sees none of the previous one's cached responses", async () => {
    const device = await startCounter();
    await unlockCounter(device, CASHIER);
    device.runtime.queryClient.setQueryData(['attendance'], { items: [] });

    await unlockCounter(device, BARBER);

    expect(device.runtime.queryClient.getQueryData(['attendance'])).toBeUndefined();
  });

  test('an online request names the current operator', async () => {
    const device = await startCounter();
    await unlockCounter(device, BARBER);
    device.server.stubRoute('GET /attendance', { items: [] });

    await device.runtime.apiClient.get('/attendance');

    expect(device.server.getRequests('GET /attendance')[0].headers['X-Operator-Id']).toBe(
      BARBER.id,
    );
  });

  test("changing the current operator's PIN locks the counter", async () => {
    const device = await startCounter();
    await unlockCounter(device, CASHIER);

    await (await connectAdmin(device)).put(`/staff/${CASHIER.id}/pin`, { pin: '4321' });
    await device.sync();

    expect(getSession(device)).toMatchObject({ staff: null, isLocked: true });
  });
});

describe('ceasing to be a counter', () => {
  test("an Admin's sign-in revokes the device", async () => {
    const device = await startCounter();

    await device.runtime.counterActions.leaveCounter(getCredentials('admin'));

    expect(getSession(device)).toMatchObject({ staff: ADMIN, counter: null, isLocked: false });
    expect(await listDevices(device)).toEqual([]);
  });

  test('an Admin whose last business was another one is switched to this one', async () => {
    const device = await startCounter();
    const { data } = await device.runtime.apiClient.post('/auth/login', getCredentials('admin'), {
      headers: { Authorization: null },
    });
    const { accessToken } = getSession(await startDevice({ server: device.server }));
    device.server.stubRoute('POST /auth/login', { accessToken, staff: buildStaff() });
    device.server.stubRoute('GET /auth/memberships', { items: [{ staffId: ADMIN.id }] });
    device.server.stubRoute('POST /auth/switch', data);

    await device.runtime.counterActions.leaveCounter(getCredentials('admin'));

    expect(device.server.getRequests('POST /auth/switch')[0].body).toEqual({ staffId: ADMIN.id });
  });

  test.each([
    ['a cashier', getCredentials('cashier')],
    ['a wrong password', { ...getCredentials('admin'), password: 'wrong' }],
  ])('%s leaves it a counter', async (_name, credentials) => {
    const device = await startCounter();

    await expect(device.runtime.counterActions.leaveCounter(credentials)).rejects.toThrow();
    await device.sync();

    expect(getSession(device).counter).not.toBeNull();
  });

  test('a revoked device keeps no PIN hash', async () => {
    const device = await startCounter();
    await unlockCounter(device, CASHIER, WRONG_PIN);

    await revokeCounter(device);
    await device.sync();
    await device.restart();

    const storage = device.adapters.keyValueStorage;
    const pairs = await storage.multiGet(await storage.getAllKeys());
    expect(JSON.stringify(pairs)).not.toContain('pbkdf2');
  });
});
