import { buildTransactionLine } from '../test/builders';
import { buildReceipt } from '../test/documents';
import { buildPdfPage } from './pdfPage';

test('names the file after the receipt number', () => {
  expect(buildPdfPage(buildReceipt({ receiptNo: 'B1-20270109-0142' })).fileName).toBe(
    'B1-20270109-0142.pdf',
  );
});

test('keeps path separators out of the file name', () => {
  expect(buildPdfPage({ ...buildReceipt(), fileName: 'payslip/../Dimas' }).fileName).toBe(
    'payslip-Dimas.pdf',
  );
});

test('uses a page as wide as an 80 mm receipt', () => {
  expect(buildPdfPage(buildReceipt()).widthPt).toBe(227);
});

test('lengthens the page for each line', () => {
  const lines = Array.from({ length: 40 }, () => buildTransactionLine());

  const addedHeightPt =
    buildPdfPage(buildReceipt({ lines })).heightPt - buildPdfPage(buildReceipt()).heightPt;

  expect(addedHeightPt / 39).toBeCloseTo(15.2, 1);
});

test('keeps markup in names and footers as text', () => {
  const receipt = buildReceipt(
    { customerName: '<b>Budi</b>' },
    { business: { receiptFooter: '<img src=x>' } },
  );

  const { html } = buildPdfPage(receipt);

  expect(html).toContain('&lt;b&gt;Budi&lt;/b&gt;');
  expect(html).toContain('&lt;img src=x&gt;');
});

test('a logo lengthens the page', () => {
  const { heightPt } = buildPdfPage(buildReceipt(), 'data:image/png;base64,AQID');

  expect(heightPt - buildPdfPage(buildReceipt()).heightPt).toBeGreaterThanOrEqual(67);
});
