import { buildCustomer } from '../../test/builders';
import { recordSale, startCashierDevice } from '../../test/sales';

test('points spent in a pending sale leave the local balance', async () => {
  const customer = buildCustomer({ pointsBalance: 24 });
  const device = await startCashierDevice({ customers: [customer] });
  await device.goOffline();

  await recordSale(device, { customerId: customer.id, pointsRedeemed: 20 });

  expect(device.runtime.localRecordsStore.getState().customers).toMatchObject([
    { pointsBalance: 4 },
  ]);
});
