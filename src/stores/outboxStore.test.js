import { recordSale, startOfflineDevice } from '../test/sales';
import { startDevice } from '../test/startDevice';

describe('the same cashier opens a shift on two devices', () => {
  async function openTwoShifts() {
    const device = await startOfflineDevice({ shifts: [] });
    const otherDevice = await startDevice({ role: 'cashier', server: device.server });
    const serverShift = await otherDevice.runtime.outboxActions.openShift({ openingCash: 200_000 });
    await otherDevice.sync();
    const localShift = await device.runtime.outboxActions.openShift({ openingCash: 50_000 });
    return { device, serverShift, localShift };
  }

  test("moves queued entries to the server's shift", async () => {
    const { device, serverShift, localShift } = await openTwoShifts();
    await recordSale(device, { shiftId: localShift.id });
    await device.runtime.outboxActions.closeShift({ shiftId: localShift.id, countedCash: 250_000 });

    await device.goOnline();

    expect(device.server.getRecords('shifts')).toMatchObject([
      { id: serverShift.id, status: 'closed' },
    ]);
    expect(device.server.getRecords('transactions')).toMatchObject([{ shiftId: serverShift.id }]);
  });

  test('moves a later sale that still names the merged shift', async () => {
    const { device, serverShift, localShift } = await openTwoShifts();
    await device.goOnline();

    const sale = await recordSale(device, { shiftId: localShift.id });

    expect(sale.shiftId).toBe(serverShift.id);
  });

  test('keeps the notice about the opening cash across a restart', async () => {
    const { device } = await openTwoShifts();
    await device.goOnline();

    await device.restart();

    expect(device.runtime.outboxStore.getState().mergeNotice).toMatchObject({
      openingCash: 200_000,
      enteredOpeningCash: 50_000,
    });
  });
});
