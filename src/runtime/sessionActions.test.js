import {
  ADMIN,
  BRANCH,
  buildBranch,
  buildCustomer,
  BUSINESS,
  CASHIER,
  createErrorResponse,
} from '../test/builders';
import { holdRoute } from '../test/holdRoute';
import { getEntries, recordSale, startCashierDevice, startOfflineDevice } from '../test/sales';
import { getCredentials, startDevice } from '../test/startDevice';
import { TOKEN_RENEWAL_INTERVAL_MS } from './sessionActions';

const SECOND_BRANCH = buildBranch({ name: 'Tebet', code: 'B2' });

const getSession = ({ runtime }) => runtime.sessionStore.getState();
const getCartId = ({ runtime }) => runtime.cartStore.getState().cart.clientId;
const getStoredText = ({ adapters }) => [...adapters.keyValueStorage.values.values()].join();
const startWithTwoBranches = (role) =>
  startDevice({ role, records: { branches: [BRANCH, SECOND_BRANCH] } });

afterEach(() => jest.useRealTimers());

describe('the token', () => {
  test('is kept in secure storage only', async () => {
    const device = await startDevice();

    const { accessToken } = getSession(device);

    expect([...device.adapters.secureStorage.values.values()]).toEqual([accessToken]);
    expect(getStoredText(device)).not.toContain(accessToken);
  });

  test('is deleted when only the keychain survived a reinstall', async () => {
    const device = await startDevice();
    device.adapters.keyValueStorage.values.clear();

    await device.restart();

    expect(getSession(device).status).toBe('signedOut');
    expect(device.adapters.secureStorage.values.size).toBe(0);
  });

  test('is renewed once when it is a day old', async () => {
    const device = await startDevice();
    const oldToken = getSession(device).accessToken;
    jest.useFakeTimers({
      now: Date.now() + TOKEN_RENEWAL_INTERVAL_MS,
      doNotFake: ['setTimeout', 'clearTimeout'],
    });

    await device.sync();
    await device.sync();

    expect(device.server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(getSession(device).accessToken).not.toBe(oldToken);
  });
});

describe('a 401', () => {
  test('ends the session and keeps the outbox', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    device.server.revokeTokens();

    await device.goOnline();

    expect(getSession(device)).toMatchObject({ status: 'signedOut', isExpired: true });
    expect(getEntries(device)).toMatchObject([{ status: 'pending' }]);
  });

  test('for a wrong password is not an expired session', async () => {
    const device = await startDevice({ role: null });
    const credentials = { ...getCredentials('admin'), password: 'wrong' };

    await expect(device.runtime.sessionActions.signIn(credentials)).rejects.toMatchObject({
      status: 401,
    });

    expect(getSession(device).isExpired).toBe(false);
  });

  test('for the old token during a password change keeps the session', async () => {
    const device = await startDevice();
    const session = { accessToken: 'new', staff: ADMIN, business: BUSINESS, branches: [BRANCH] };
    const response = holdRoute(device.server, 'POST /auth/change-password', () => session);
    const change = device.runtime.sessionActions.changePassword({});
    device.server.stubRoute('GET /sync', createErrorResponse(401, 'not_authenticated', 'Sign in.'));

    await device.sync();
    response.release();
    await change;

    expect(getSession(device)).toMatchObject({ status: 'signedIn', accessToken: 'new' });
  });
});

describe('sign-out', () => {
  test('deletes the snapshot and the stored receipts', async () => {
    const customer = buildCustomer();
    const device = await startCashierDevice({ customers: [customer] });
    await recordSale(device, { customerId: customer.id });
    await device.sync();

    await device.runtime.sessionActions.signOut();

    expect(getStoredText(device)).not.toMatch(new RegExp(`${customer.name}|${BUSINESS.name}`));
  });

  test('clears the query cache', async () => {
    const { runtime } = await startDevice();
    runtime.queryClient.setQueryData(['reports'], { salesTotal: 1 });

    await runtime.sessionActions.signOut();

    expect(runtime.queryClient.getQueryData(['reports'])).toBeUndefined();
  });

  test('requests the revocation of the token', async () => {
    const device = await startDevice();
    const { accessToken } = getSession(device);

    await device.runtime.sessionActions.signOut();

    expect(device.server.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { Authorization: `Bearer ${accessToken}` } },
    ]);
  });

  test('drops a pull that was still in flight', async () => {
    const device = await startDevice();
    const customer = device.server.saveRecord('customers', buildCustomer());
    const response = holdRoute(device.server, 'GET /sync');
    const run = device.sync();
    await response.received;

    await device.runtime.sessionActions.signOut();
    response.release();
    await run;

    expect(getStoredText(device)).not.toContain(customer.name);
  });
});

describe('the active branch', () => {
  test('is chosen automatically for a user with one branch', async () => {
    const device = await startWithTwoBranches('cashier');

    expect(getSession(device).activeBranchId).toBe(BRANCH.id);
  });

  test('is left to a user with several branches', async () => {
    const device = await startWithTwoBranches('admin');

    expect(getSession(device).activeBranchId).toBeNull();
  });

  test('is remembered across sign-ins', async () => {
    const device = await startWithTwoBranches('admin');
    await device.runtime.sessionActions.selectBranch(SECOND_BRANCH.id);
    await device.runtime.sessionActions.signOut();

    await device.signIn('admin');

    expect(getSession(device).activeBranchId).toBe(SECOND_BRANCH.id);
  });

  test('follows a cashier who is moved to another branch', async () => {
    const device = await startWithTwoBranches('cashier');
    device.server.saveRecord('staff', { ...CASHIER, branchIds: [SECOND_BRANCH.id] });

    await device.sync();

    expect(getSession(device).activeBranchId).toBe(SECOND_BRANCH.id);
  });

  test('does not carry the cart to the next branch', async () => {
    const device = await startWithTwoBranches('admin');
    await device.runtime.sessionActions.selectBranch(BRANCH.id);
    const cartId = getCartId(device);

    await device.runtime.sessionActions.selectBranch(SECOND_BRANCH.id);

    expect(getCartId(device)).not.toBe(cartId);
  });
});

test('a business switch starts with an empty cart and snapshot', async () => {
  const device = await startCashierDevice({ customers: [buildCustomer()] });
  const cartId = getCartId(device);
  const session = { accessToken: 'new', staff: ADMIN, business: BUSINESS, branches: [BRANCH] };
  device.server.stubRoute('POST /auth/switch', session);
  device.runtime.stop();

  await device.runtime.sessionActions.switchBusiness(ADMIN.id);

  expect(getCartId(device)).not.toBe(cartId);
  expect(device.runtime.recordsStore.getState()).toMatchObject({
    customers: [],
    hasRecords: false,
  });
});
