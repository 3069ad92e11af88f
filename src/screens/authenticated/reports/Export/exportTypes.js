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
};

/** Returns, for example, `klimis_daily-totals_B1_2027-01-01_2027-01-31.csv`. */
export function buildExportFileName({ exportType, title, range, branch }) {
  const scopeParts = exportType in PERIOD_EXPORT_ICONS ? [branch?.code, range.from, range.to] : [];
  const parts = ['klimis', title.toLowerCase().replace(/\W+/g, '-'), ...scopeParts];
  return `${parts.filter(Boolean).join('_')}.csv`;
}
