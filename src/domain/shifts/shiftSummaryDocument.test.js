import { buildShift } from '../../test/builders';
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

function buildDocument(fields) {
  return buildShiftSummaryDocument({
    ...buildDocumentContext(),
    shift: SHIFT,
    summary: SUMMARY,
    ...fields,
  });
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
  expect(getRows(buildDocument({ shift: buildShift() }))).not.toHaveProperty('Difference');
});

test('names the file after the branch and the opening time', () => {
  expect(buildDocument().fileName).toBe('shift-B1-2027-01-09-0900');
});
