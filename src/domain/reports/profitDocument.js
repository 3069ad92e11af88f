import { sumBy } from '../money';
import { joinDetails } from '../text';
import {
  COST_LINES,
  describeMargin,
  formatProfitPeriod,
  listBranchRows,
  listLineRows,
} from './profit';

/** Three rows of two tables of this length fit on the page. */
const MAX_TABLE_ROW_COUNT = 8;

/** Sums the rows that do not fit into one, so that the table keeps its total. */
function limitRows(rows, t) {
  if (rows.length <= MAX_TABLE_ROW_COUNT) return rows;
  const otherRows = rows.slice(MAX_TABLE_ROW_COUNT - 1);
  const label = t('profit:otherRows', { count: otherRows.length });
  return [
    ...rows.slice(0, MAX_TABLE_ROW_COUNT - 1),
    { label, value: sumBy(otherRows, (row) => row.value) },
  ];
}

/** Returns the argument of `buildReportPage`. `branchName` is undefined for all branches. */
export function buildProfitDocument({ report, business, branchName, t, language }) {
  const title = t('profit:documentTitle');
  const summaryRows = [
    { label: t('profit:lines.salesTotal'), value: report.salesTotal },
    ...COST_LINES.map((line) => ({ label: t(`profit:lines.${line}`), value: -report[line] })),
  ];
  const tables = [
    { title: t('profit:summary'), rows: summaryRows, total: report.profit },
    { title: t('profit:branches.title'), rows: listBranchRows(report, t), total: report.profit },
    ...COST_LINES.filter((line) => report[line] !== 0).map((line) => ({
      title: t(`profit:lines.${line}`),
      rows: listLineRows(report, line, t),
      total: report[line],
    })),
  ];
  return {
    title,
    fileName: `${title}-${report.fromDate}-${report.toDate}`,
    heading: business.name,
    subtitle: joinDetails([
      title,
      formatProfitPeriod(report, language),
      branchName ?? t('common:allBranches'),
    ]),
    headline: {
      label: joinDetails([
        t(report.profit < 0 ? 'profit:loss' : 'profit:profit'),
        describeMargin(report, t),
      ]),
      value: report.profit,
    },
    tables: tables.map((table) => ({ ...table, rows: limitRows(table.rows, t) })),
    totalLabel: t('common:total'),
  };
}
