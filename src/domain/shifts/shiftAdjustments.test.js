import { buildShiftAdjustment } from '../../test/builders';
import { buildDocumentContext } from '../../test/documents';
import { describeAdjustment } from './shiftAdjustments';

test.each([
  [
    'a cash sale with a tip',
    { salesAmount: 50_000, cashAmount: 60_000, tipAmount: 10_000 },
    { title: 'Haircut · Cash', amount: 50_000, effect: 'Drawer +Rp60.000, with tip' },
  ],
  [
    'a QRIS sale',
    { method: 'qris', salesAmount: 80_000 },
    { title: 'Haircut · QRIS', amount: 80_000, effect: 'Drawer unchanged' },
  ],
  [
    'a sale after the count',
    { cashAfterCount: 50_000 },
    { amount: 50_000, effect: 'Rp50.000 taken after the count' },
  ],
  [
    'an expense',
    { kind: 'cash_movement', category: 'expense', cashAmount: -15_000, note: 'Water' },
    { title: 'Expense', amount: -15_000, effect: 'Drawer −Rp15.000', detail: 'Water' },
  ],
  [
    'the latest recount',
    { kind: 'recount', countedCash: 149_000, isLatestCount: true },
    { title: 'Second cash count', amount: 149_000, effect: 'Replaces the closing count' },
  ],
  [
    'an earlier opening',
    { kind: 'opening', cashAmount: -50_000 },
    { title: 'Earlier opening cash', amount: -50_000, effect: 'Drawer −Rp50.000' },
  ],
  [
    'a correction that moves no money',
    { kind: 'correction' },
    { title: 'Corrected sale', amount: null, effect: 'Drawer unchanged' },
  ],
  [
    'a kind that only a newer server knows',
    { kind: 'transfer_between_drawers', cashAmount: 5_000 },
    { title: 'Other', amount: 5_000, effect: 'Drawer +Rp5.000' },
  ],
])('describes %s', (_description, fields, expected) => {
  const { t } = buildDocumentContext();

  expect(describeAdjustment(buildShiftAdjustment(fields), t)).toMatchObject(expected);
});
