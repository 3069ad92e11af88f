export const REPORT_PRESETS = ['today', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'];
