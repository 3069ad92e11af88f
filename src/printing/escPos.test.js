import * as fc from 'fast-check';

import { decodeEscPos } from '../../dev/adapters/decodeEscPos';
import {
  createCenteredText,
  createDetail,
  createHeading,
  createRow,
} from '../domain/receiptBlocks';
import { buildTransactionLine } from '../test/builders';
import { buildReceipt } from '../test/documents';
import { encodeEscPos } from './escPos';

const PAPER_SIZES = [
  { paperWidthMm: 58, columnCount: 32 },
  { paperWidthMm: 80, columnCount: 48 },
];
const NAME_OF_45_CHARACTERS = 'Paket Potong Rambut Keramas dan Pijat Premium';

function printDocument(document, paperWidthMm = 58) {
  return decodeEscPos(encodeEscPos(document, paperWidthMm));
}

const printBlocks = (...blocks) => printDocument({ blocks }).lines;
const getMaxLength = (lines) => Math.max(...lines.map((line) => line.length));

test('prints a receipt on 58 mm paper', () => {
  const receipt = buildReceipt(
    {
      clientId: '7f3a9c21-0000-4000-8000-000000000000',
      receiptNo: 'B1-20270109-0142',
      createdAt: '2027-01-09T07:32:00Z',
      amountPaid: 100_000,
      change: 50_000,
    },
    { business: { receiptFooter: 'Terima kasih' } },
  );

  expect(printDocument(receipt).lines).toEqual([
    '          PANGKAS JAYA',
    '             Kemang',
    '--------------------------------',
    'No.             B1-20270109-0142',
    'Date           9 Jan 2027, 14:32',
    'Cashier                     Sari',
    'Customer                 Walk-in',
    '--------------------------------',
    '1 Haircut (Agus)          50.000',
    '--------------------------------',
    'Subtotal                  50.000',
    'TOTAL                   Rp50.000',
    'Cash                     100.000',
    'Change                    50.000',
    '--------------------------------',
    'Ref                     7F3A9C21',
    '--------------------------------',
    '          Terima kasih',
  ]);
});

test.each(PAPER_SIZES)(
  'fills $columnCount columns at $paperWidthMm mm',
  ({ paperWidthMm, columnCount }) => {
    expect(getMaxLength(printDocument(buildReceipt(), paperWidthMm).lines)).toBe(columnCount);
  },
);

test.each(PAPER_SIZES)(
  'no line exceeds $columnCount columns for any text',
  ({ paperWidthMm, columnCount }) => {
    const anyText = fc.oneof(
      fc.string({ maxLength: 100, size: 'max' }),
      fc.string({ maxLength: 100, size: 'max', unit: 'binary' }),
    );

    const property = fc.property(anyText, anyText, (text, value) => {
      const blocks = [createHeading(text), createRow(text, value), createDetail(text)];
      expect(getMaxLength(printDocument({ blocks }, paperWidthMm).lines)).toBeLessThanOrEqual(
        columnCount,
      );
    });

    fc.assert(property, { seed: 1 });
  },
);

test('wraps a 45-character name with its amount intact', () => {
  const lines = [buildTransactionLine({ name: NAME_OF_45_CHARACTERS, unitPrice: 1_250_000 })];

  expect(printDocument(buildReceipt({ lines })).lines.join('\n')).toContain(
    ['1 Paket Potong Rambut  1.250.000', 'Keramas dan Pijat', 'Premium (Agus)'].join('\n'),
  );
});

test('moves a long value beneath its label', () => {
  expect(printBlocks(createRow('Customer', 'Raden Mas Bagus Prasetyo Hadiningrat'))).toEqual([
    'Customer',
    '        Raden Mas Bagus Prasetyo',
    '                     Hadiningrat',
  ]);
});

test('breaks a word that is longer than the line', () => {
  expect(printBlocks(createRow('x'.repeat(40), ''))).toEqual(['x'.repeat(32), 'x'.repeat(8)]);
});

test('keeps the line breaks of a footer', () => {
  const lines = printBlocks(createCenteredText('Terima kasih\nIG @pangkasjaya'));

  expect(lines.map((line) => line.trim())).toEqual(['Terima kasih', 'IG @pangkasjaya']);
});

test.each([
  ['André', 'Andre'],
  ['“Pak Ma’ruf”', '"Pak Ma\'ruf"'],
  ['2 × −Rp\u00a05.000', '2 x -Rp 5.000'],
  ['Fade 💈 Premium', 'Fade Premium'],
])('prints %s as %s', (text, expectedText) => {
  expect(printBlocks(createRow(text, ''))).toEqual([expectedText]);
});

test('sends no command for control characters in a name or footer', () => {
  const openDrawerAndCut = '\x1bp\x00\x19\x1dV\x00';
  const printWithText = (text) =>
    printDocument(buildReceipt({ customerName: text }, { business: { receiptFooter: text } }));

  expect(printWithText(`Budi${openDrawerAndCut}`).commands).toEqual(printWithText('Budi').commands);
});

test('cuts the paper last', () => {
  expect(printDocument(buildReceipt()).commands.at(-1)).toBe('GS V');
});

test('sends a QR code whole, even if it is longer than a line', () => {
  const url = 'https://api.example.com/shop/senja/ticket/0b8f6f0e-5a35-4b0c-9c59-0f0c5b1f7a11';

  const { lines } = decodeEscPos(encodeEscPos({ blocks: [{ type: 'qrCode', text: url }] }, 58));

  expect(lines).toEqual([`[QR ${url}]`]);
});
