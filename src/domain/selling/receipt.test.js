import { buildTransactionLine } from '../../test/builders';
import {
  buildDocumentContext,
  buildReceipt,
  getCenteredTexts,
  getRows,
} from '../../test/documents';
import { markAsCopy } from '../receiptBlocks';

const CLIENT_ID = '7f3a9c21-0000-4000-8000-000000000000';

test('shows the business, branch, address and footer', () => {
  const receipt = buildReceipt(
    {},
    { business: { receiptFooter: 'Terima kasih' }, branch: { address: 'Jl. Kemang Raya 12' } },
  );

  expect(getCenteredTexts(receipt)).toEqual([
    'PANGKAS JAYA',
    'Kemang',
    'Jl. Kemang Raya 12',
    'Terima kasih',
  ]);
});

test('identifies the sale, its cashier and its customer', () => {
  const receipt = buildReceipt({
    clientId: CLIENT_ID,
    receiptNo: 'B1-20270109-0142',
    customerName: 'Budi',
  });

  expect(getRows(receipt)).toMatchObject({
    'No.': 'B1-20270109-0142',
    Ref: '7F3A9C21',
    Cashier: 'Sari',
    Customer: 'Budi',
  });
});

test('shows a provisional number until the server assigns one', () => {
  const receipt = buildReceipt({
    clientId: CLIENT_ID,
    receiptNo: null,
    businessDate: '2027-01-09',
  });

  expect(getRows(receipt).Provisional).toBe('B1-20270109-7F3A9C21');
});

test("shows the time in the branch's zone", () => {
  const receipt = buildReceipt(
    { createdAt: '2027-01-09T15:30:00Z' },
    { branch: { timeZone: 'Asia/Jayapura' } },
  );

  expect(getRows(receipt).Date).toBe('10 Jan 2027, 00:30');
});

test('lists each line with its quantity, barber and amount', () => {
  const lines = [
    buildTransactionLine({ name: 'Haircut', unitPrice: 50_000, barberName: 'Dimas' }),
    buildTransactionLine({ name: 'Pomade', unitPrice: 85_000, qty: 2, barberName: null }),
  ];

  expect(getRows(buildReceipt({ lines }))).toMatchObject({
    '1 Haircut (Dimas)': '50.000',
    '2 Pomade': '170.000',
    '@ 85.000': '',
  });
});

test('lists each discount', () => {
  const receipt = buildReceipt({
    manualDiscount: 10_000,
    voucherCode: 'HEMAT10',
    voucherDiscount: 7_000,
    pointsRedeemed: 20,
    pointsDiscount: 2_000,
  });

  expect(getRows(receipt)).toMatchObject({
    Discount: '-10.000',
    'Voucher HEMAT10': '-7.000',
    'Points used (20)': '-2.000',
  });
});

test('omits discounts, tip and points from a plain sale', () => {
  expect(Object.keys(getRows(buildReceipt())).join()).not.toMatch(/Discount|Voucher|Tip|Points/);
});

test('shows the cash received and the change', () => {
  const receipt = buildReceipt({ total: 63_000, amountPaid: 100_000, change: 37_000 });

  expect(getRows(receipt)).toMatchObject({ TOTAL: 'Rp63.000', Cash: '100.000', Change: '37.000' });
});

test('adds a tip beneath the total', () => {
  const receipt = buildReceipt({ total: 50_000, tipAmount: 10_000, tipBarberName: 'Dimas' });

  expect(getRows(receipt)).toMatchObject({
    TOTAL: 'Rp50.000',
    'Tip (Dimas)': '10.000',
    'TOTAL + TIP': 'Rp60.000',
  });
});

test('shows both parts of a split payment', () => {
  const receipt = buildReceipt({ total: 50_000, method: 'qris', splitCashAmount: 20_000 });

  expect(getRows(receipt)).toMatchObject({ Cash: '20.000', QRIS: '30.000' });
});

test('shows the points earned and the new balance', () => {
  const receipt = buildReceipt({ pointsEarned: 6, pointsBalanceAfter: 30 });

  expect(getRows(receipt)).toMatchObject({ 'Points earned': '+6', 'Points balance': '30' });
});

test('marks a voided sale', () => {
  expect(getCenteredTexts(buildReceipt({ status: 'void' }))).toContain('[ VOID ]');
});

test('marks a copy once, however often it is copied', () => {
  const { t } = buildDocumentContext();

  const copy = markAsCopy(markAsCopy(buildReceipt(), t), t);

  expect(getCenteredTexts(copy)).toEqual(['[ COPY ]', 'PANGKAS JAYA', 'Kemang']);
});
