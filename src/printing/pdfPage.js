import { sumBy } from '../domain/money';
import { createQrCodeUri } from '../domain/qrCode';
import { buildHtmlFile, escapeHtml } from './html';
import { layOutBlocks } from './layout';

const PAGE_WIDTH_PT = 227; // 80 mm
const COLUMN_COUNT = 32;
const LINE_HEIGHT_PX = 19;
const QR_CODE_SIZE_PX = 200;
const LOGO_HEIGHT_PX = 72;
const LOGO_MARGIN_PX = 12;
const PADDING_PX = 24;
/** Android prints a CSS pixel as 0.75 pt and iOS as 0.8 pt. The larger keeps both on one page. */
const POINTS_PER_PIXEL = 0.8;

const STYLES = `
  @page { margin: 0; }
  body {
    width: ${COLUMN_COUNT}ch;
    margin: 0 auto;
    padding-top: ${PADDING_PX}px;
    font: 13px/${LINE_HEIGHT_PX}px Menlo, 'Droid Sans Mono', monospace;
  }
  p { display: flex; height: ${LINE_HEIGHT_PX}px; margin: 0; white-space: pre; }
  img { display: block; width: ${QR_CODE_SIZE_PX}px; margin: 0 auto; }
  .logo { height: ${LOGO_HEIGHT_PX}px; margin-bottom: ${LOGO_MARGIN_PX}px; object-fit: contain; }
  .row { justify-content: space-between; }
  .centered { justify-content: center; }
  .bold { font-weight: bold; }
`;

function renderLine({ text, value, isCentered, isBold, isQrCode }) {
  if (isQrCode) return `<img src="${createQrCodeUri(text)}" alt="">`;
  const className = `${isCentered ? 'centered' : 'row'}${isBold ? ' bold' : ''}`;
  return `<p class="${className}"><span>${escapeHtml(text)}</span><span>${escapeHtml(value)}</span></p>`;
}

/**
 * Returns the argument of the PDF adapter's `createFile`: one receipt-width page, as long as
 * `document` needs.
 * @param {import('../domain/receiptBlocks').ReceiptDocument} document
 * @param {string} [logoDataUri] Drawn above the document.
 */
export function buildPdfPage(document, logoDataUri) {
  const lines = layOutBlocks(document.blocks, COLUMN_COUNT);
  const linesHeightPx = sumBy(lines, (line) => (line.isQrCode ? QR_CODE_SIZE_PX : LINE_HEIGHT_PX));
  const contentHeightPx = linesHeightPx + (logoDataUri ? LOGO_HEIGHT_PX + LOGO_MARGIN_PX : 0);
  const { title, fileName } = document;
  const logo = logoDataUri ? `<img class="logo" src="${escapeHtml(logoDataUri)}" alt="">\n` : '';
  const body = logo + lines.map(renderLine).join('\n');

  return {
    ...buildHtmlFile({ title, fileName, styles: STYLES, body }),
    widthPt: PAGE_WIDTH_PT,
    heightPt: Math.ceil((contentHeightPx + 2 * PADDING_PX) * POINTS_PER_PIXEL),
  };
}
