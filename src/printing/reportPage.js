import { formatRupiah } from '../domain/money';
import { LIGHT_COLORS } from '../theme/colors';
import { buildHtmlFile, escapeHtml } from './html';

const A4_SIZE = { widthPt: 595, heightPt: 842 };

// Every text stays on one line, so the page's height depends only on the number of rows.
const STYLES = `
  @page { margin: 0; }
  body {
    margin: 0;
    padding: 40px 48px 0;
    color: ${LIGHT_COLORS.title};
    font: 13px/22px -apple-system, Roboto, sans-serif;
    -webkit-print-color-adjust: exact;
  }
  h1, h2, p { margin: 0; }
  h1, h2, p, span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  h1 { font-size: 24px; line-height: 32px; }
  h2 { border-bottom: 2px solid; color: ${LIGHT_COLORS.primary}; font-size: 14px; line-height: 26px; }
  main { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 24px 32px; }
  .subtitle { color: ${LIGHT_COLORS.textSecondary}; }
  .row { display: flex; justify-content: space-between; align-items: center; gap: 12px; }
  .amount { flex: none; }
  .total { border-top: 1px solid ${LIGHT_COLORS.border}; font-weight: bold; }
  .headline { margin: 20px 0 24px; padding: 16px 20px; border-radius: 12px; background: ${LIGHT_COLORS.primarySoft}; font-size: 16px; font-weight: bold; }
  .headline .amount { font-size: 28px; line-height: 36px; }
`;

function renderRow({ label, value }, className = '') {
  const cells = `<span>${escapeHtml(label)}</span><span class="amount">${formatRupiah(value)}</span>`;
  return `<p class="row ${className}">${cells}</p>`;
}

function renderTable({ title, rows, total }, totalLabel) {
  const lines = [
    ...rows.map((row) => renderRow(row)),
    renderRow({ label: totalLabel, value: total }, 'total'),
  ];
  return `<section><h2>${escapeHtml(title)}</h2>${lines.join('')}</section>`;
}

/** Returns the argument of the PDF adapter's `createFile`: one A4 page of tables in two columns. */
export function buildReportPage({
  title,
  fileName,
  heading,
  subtitle,
  headline,
  tables,
  totalLabel,
}) {
  const body = `<h1>${escapeHtml(heading)}</h1>
<p class="subtitle">${escapeHtml(subtitle)}</p>
${renderRow(headline, 'headline')}
<main>${tables.map((table) => renderTable(table, totalLabel)).join('\n')}</main>`;
  return { ...buildHtmlFile({ title, fileName, styles: STYLES, body }), ...A4_SIZE };
}
