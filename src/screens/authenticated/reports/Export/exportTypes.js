export const PERIOD_EXPORT_ICONS = {
  sales: 'receipt-outline',
  sale_lines: 'list-outline',
  daily_totals: 'calendar-outline',
  shifts: 'wallet-outline',
  cash_movements: 'swap-vertical-outline',
  commission: 'cut-outline',
  attendance: 'time-outline',
};

/** These exports cover the whole business, whatever the period and branch. */
export const BUSINESS_EXPORT_ICONS = {
  customers: 'people-outline',
  services: 'pricetags-outline',
  everything: 'archive-outline',
};

const CSV_FORMAT = { path: '/reports/export.csv', mimeType: 'text/csv', extension: 'csv' };
const ZIP_FORMAT = { path: '/reports/export.zip', mimeType: 'application/zip', extension: 'zip' };

/** A file name is, for example, `klimis_daily-totals_B1_2027-01-01_2027-01-31.csv`. */
export function buildExportRequest({
  exportType,
  title,
  range: { from, to },
  branchId,
  branchCode,
}) {
  const isEverything = exportType === 'everything';
  const { path, mimeType, extension } = isEverything ? ZIP_FORMAT : CSV_FORMAT;
  const scopeParts = exportType in PERIOD_EXPORT_ICONS ? [branchCode, from, to] : [];
  const nameParts = ['klimis', title.toLowerCase().replace(/\W+/g, '-'), ...scopeParts];
  return {
    path,
    params: isEverything ? {} : { from, to, branch: branchId, exportType },
    fileName: `${nameParts.filter(Boolean).join('_')}.${extension}`,
    mimeType,
    title,
  };
}
