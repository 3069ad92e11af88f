import { act } from '@testing-library/react-native';

import {
  BRANCH,
  buildCustomer,
  buildStockLevel,
  BUSINESS,
  createErrorResponse,
} from '../test/builders';
import { holdRoute } from '../test/holdRoute';
import { recordHookValues } from '../test/recordHookValues';
import { createRecordStubs } from '../test/recordStubs';
import { startDevice } from '../test/startDevice';
import { useUpdateBusiness } from './business';
import { useDeleteCustomer, useUpdateCustomer } from './customers';
import { useCreateStockMovement } from './stock';

const BUDI = buildCustomer({ name: 'Budi' });
const LEVEL = buildStockLevel({ quantity: 10 });

const getRecords = ({ runtime }) => runtime.localRecordsStore.getState();
const useUpdateBudi = () => useUpdateCustomer(BUDI.id);
const useDeleteBudi = () => useDeleteCustomer(BUDI.id);

async function renderMutation(
  useMutationHook,
  stubs = createRecordStubs('customers', buildCustomer),
) {
  const device = await startDevice({ records: { customers: [BUDI], stockLevels: [LEVEL] }, stubs });
  const mutations = await recordHookValues(device, useMutationHook);
  return {
    ...device,
    runMutation: (variables) => act(() => mutations.at(-1).mutateAsync(variables)),
  };
}

function failPulls({ server }) {
  return server.stubRoute('GET /sync', createErrorResponse(503, 'database_unavailable', 'Busy.'));
}

test('a mutation resolves with its change shown while the pull is pending', async () => {
  const device = await renderMutation(useUpdateBudi);
  holdRoute(device.server, 'GET /sync');

  await device.runMutation({ name: 'Budi S.' });

  expect(getRecords(device).customers).toMatchObject([{ name: 'Budi S.' }]);
});

test('a pull that began before a mutation does not revert it', async () => {
  const device = await renderMutation(useUpdateBudi);
  device.server.saveRecord('customers', { ...BUDI, name: 'Earlier name' });
  const pull = holdRoute(device.server, 'GET /sync');
  const earlierRun = device.sync();
  await pull.received;
  failPulls(device);
  await device.runMutation({ name: 'Budi S.' });

  pull.release();
  await act(() => earlierRun);

  expect(getRecords(device).customers).toMatchObject([{ name: 'Budi S.' }]);
});

test("the next pull replaces a response with another device's later change", async () => {
  const device = await renderMutation(useUpdateBudi);
  const restorePulls = failPulls(device);
  await device.runMutation({ name: 'Budi S.' });
  device.server.saveRecord('customers', { ...BUDI, name: 'Later name' });

  restorePulls();
  await act(device.sync);

  expect(getRecords(device).customers).toMatchObject([{ name: 'Later name' }]);
});

test('a response does not outlive its session', async () => {
  const device = await renderMutation(useUpdateBudi);
  failPulls(device);
  await device.runMutation({ name: 'Budi S.' });

  await act(() => device.runtime.sessionActions.signOut());

  expect(getRecords(device).customers).toEqual([]);
});

describe('without a pull', () => {
  test('a deleted record leaves its list', async () => {
    const device = await renderMutation(useDeleteBudi, { 'DELETE /customers/:id': BUDI });
    failPulls(device);

    await device.runMutation();

    expect(getRecords(device).customers).toEqual([]);
  });

  test('a change of the business is shown', async () => {
    const device = await renderMutation(useUpdateBusiness, {
      'PATCH /business': ({ body }) => ({ ...BUSINESS, ...body }),
    });
    failPulls(device);

    await device.runMutation({ pointValue: 250 });

    expect(getRecords(device).business.pointValue).toBe(250);
  });

  test('received stock is added to its level', async () => {
    const movement = {
      branchId: BRANCH.id,
      serviceId: LEVEL.serviceId,
      delta: 6,
      countedQuantity: null,
    };
    const device = await renderMutation(useCreateStockMovement, {
      'POST /stock-movements': movement,
    });
    failPulls(device);

    await device.runMutation({});

    expect(getRecords(device).stockLevels).toMatchObject([{ quantity: 16 }]);
  });
});
