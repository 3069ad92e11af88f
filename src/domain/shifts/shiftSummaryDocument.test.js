import { buildShift, buildShiftAdjustment } from '../../test/builders';
import { buildDocumentContext, getCenteredTexts, getRows } from '../../test/documents';
import { buildShiftSummaryDocument } from './shiftSummaryDocument';

const SHIFT = buildShift({
  status: 'closed',
  businessDate: '2027-01-09',
  openedAt: '2027-01-09T02:00:00Z',
  closedAt: '2027-01-09T14:00:00Z',
  openingCash: 100_000,
  countedCash: 125_000,
});

const SUMMARY = {
  transactionCount: 2,
  salesTotal: 80_000,
  cashTotal: 50_000,
  transferTotal: 0,
  qrisTotal: 30_000,
  tipTotal: 0,
  cashTipTotal: 0,
  cashInTotal: 0,
  cashOutTotal: 20_000,
  expectedCash: 130_000,
  cashDifference: -5_000,
  commissions: [{ name: 'Dimas', amount: 24_000 }],
};

function buildDocument({ summary = SUMMARY, adjustedSummary = summary, ...fields } = {}) {
  const shift = { ...SHIFT, summary, adjustedSummary, ...fields };
  return buildShiftSummaryDocument({ ...buildDocumentContext(), shift });
}

function listValues({ blocks }, label) {
  return blocks.filter(({ text }) => text === label).map(({ value }) => value);
}

test('lists the sales by payment method', () => {
  expect(getRows(buildDocument())).toMatchObject({
    Cash: '50.000',
    Transfer: '0',
    QRIS: '30.000',
    'Total sales': 'Rp80.000',
  });
});

test('reconciles the cash drawer', () => {
  expect(getRows(buildDocument())).toMatchObject({
    'Opening cash': '100.000',
    'Cash sales': '50.000',
    'Cash out': '-20.000',
    'Expected cash': 'Rp130.000',
    'Counted cash': '125.000',
    Difference: '−Rp5.000',
  });
});

test('lists the commission of each barber', () => {
  expect(getRows(buildDocument()).Dimas).toBe('24.000');
});

test('marks a summary without commissions as provisional', () => {
  const document = buildDocument({ summary: { ...SUMMARY, commissions: null } });

  expect(getCenteredTexts(document)).toContain('[ PROVISIONAL ]');
});

test('omits the count while the shift is open', () => {
  expect(getRows(buildDocument({ status: 'open' }))).not.toHaveProperty('Difference');
});

test('says that an uncounted shift has no count', () => {
  const summary = { ...SUMMARY, cashDifference: null };

  const rows = getRows(buildDocument({ status: 'uncounted', summary }));

  expect(rows['Counted cash']).toBe('Not counted');
  expect(rows).not.toHaveProperty('Difference');
});

test('lists the adjusted figures before those at closing', () => {
  const adjustedSummary = { ...SUMMARY, cashOutTotal: 25_000, expectedCash: 125_000 };

  const document = buildDocument({ adjustedSummary: { ...adjustedSummary, cashDifference: 0 } });

  expect(listValues(document, 'Expected cash')).toEqual(['Rp125.000', '130.000']);
  expect(listValues(document, 'Difference')).toEqual(['Rp0', '−Rp5.000']);
});

test('subtracts the cash that was taken after the count', () => {
  const document = buildDocument({ adjustedSummary: { ...SUMMARY, cashTotal: 90_000 } });

  expect(getRows(document)['Moved after the count']).toBe('-40.000');
});

test("lists an adjustment's effect on the drawer", () => {
  const adjustments = [buildShiftAdjustment({ salesAmount: 50_000, cashAmount: 50_000 })];

  expect(getRows(buildDocument({ adjustments }))).toMatchObject({
    'Haircut · Cash': '50.000',
    'Drawer +Rp50.000': '',
  });
});

test('names the file after the branch and the opening time', () => {
  expect(buildDocument().fileName).toBe('shift-B1-2027-01-09-0900');
});
