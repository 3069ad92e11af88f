import { execFileSync } from 'node:child_process';

import { recordReviews } from './adminActions';
import * as cashier from './cashierActions';
import { createCounter } from './counter';
import { changeOperator } from './counterScenarios';
import { createDevice } from './device';
import { createDrawer } from './drawer';
import { addTicket, chargeTicket, moveTicket } from './queueActions';
import { createRandom } from './random';
import { createServerProcess } from './serverProcess';
import { createShop, fetchAllItems, fetchTickets } from './shop';

jest.mock('react-native', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const random = createRandom('restore');

let server, shop, salesBefore, salesAfter, shiftsBefore, shiftsAfter, ticketsBefore, ticketsAfter;

const syncDevice = (device) => device.runtime.syncEngine.syncNow();

async function startDevice(create, options) {
  const device = create({ ...options, apiUrl: server.url, drawer: createDrawer(), random });
  await device.restart();
  await device.signIn();
  device.hasFaults = false;
  return device;
}

async function runActions(device, actions) {
  for (const action of actions) {
    await action({ device, shop, random, confirmedSales: [], tickets: [], ticketMoves: [] });
    await syncDevice(device);
  }
}

/** Returns a function that restores the dump. */
function createBackup() {
  const database = `--dbname=${server.databaseUrl}`;
  const input = execFileSync('pg_dump', ['--format=custom', database]);
  return () => execFileSync('pg_restore', ['--clean', '--single-transaction', database], { input });
}

// Sari sells on two phones. The one that did not open her shift notices the restore first.
// In the other branch, two operators share the counter's shift.
beforeAll(async () => {
  const { closeShift, confirmSale, createCustomer, payExpense } = cashier;
  server = await createServerProcess();
  await server.start();
  shop = await createShop(server);
  // A sale that redeems points is rejected at Payment while its shift is lost, and is not queued.
  await shop.api.patch('/business', { pointValue: 0 });
  const [credentials] = shop.cashierCredentials;
  const devices = [
    await startDevice(createDevice, { credentials }),
    await startDevice(createDevice, { credentials }),
    await startDevice(createCounter, shop.counter.setup),
  ];
  const restoreBackup = createBackup();

  await runActions(devices[0], [createCustomer, confirmSale, confirmSale]);
  await syncDevice(devices[1]);
  await runActions(devices[1], [confirmSale]);
  await runActions(devices[2], [addTicket, moveTicket, confirmSale, changeOperator]);
  await runActions(devices[2], [chargeTicket, payExpense, closeShift]);
  ticketsBefore = await fetchTickets(shop);
  salesBefore = await fetchAllItems(shop.api, '/transactions');
  shiftsBefore = await fetchAllItems(shop.api, '/shifts?status=closed');
  devices[0].network.setSwitches({ isOffline: true });

  restoreBackup();
  await runActions(devices[1], [confirmSale]);
  devices[0].network.setSwitches({ isOffline: false });
  for (const device of devices) await syncDevice(device);
  await recordReviews({ shop });
  salesAfter = await fetchAllItems(shop.api, '/transactions');
  shiftsAfter = await fetchAllItems(shop.api, '/shifts?status=closed');
  ticketsAfter = await fetchTickets(shop);
  devices.forEach((device) => device.runtime.stop());
});

afterAll(() => server?.destroy());

test('each lost sale returns once, with its number, time, total and cashier', () => {
  const describeSale = (sale) => [
    sale.clientId,
    sale.receiptNo,
    sale.createdAt,
    sale.total,
    sale.cashierId,
  ];

  expect(salesAfter.slice(1).map(describeSale)).toEqual(salesBefore.map(describeSale));
});

test('the sale made after the restore has a new number', () => {
  expect(new Set(salesAfter.map((sale) => sale.receiptNo)).size).toBe(6);
});

test('each lost ticket returns with its number, status and barber', () => {
  const describeTicket = ({ id, number, status, barberId }) => [id, number, status, barberId];

  expect(ticketsAfter.map(describeTicket)).toEqual(ticketsBefore.map(describeTicket));
});

test('the closed shift has the same figures', () => {
  const listSummaries = (shifts) => shifts.map((shift) => shift.adjustedSummary);

  expect(listSummaries(shiftsAfter)).toEqual([shiftsBefore[0].adjustedSummary]);
});
