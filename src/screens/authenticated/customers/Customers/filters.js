/** Maps each filter chip to its options for `useCustomerSearch`. `kind` selects its texts. */
export const FILTERS = {
  all: { kind: 'all' },
  absent30: { kind: 'absent', archived: false, absentDayCount: 30 },
  absent60: { kind: 'absent', archived: false, absentDayCount: 60 },
  absent90: { kind: 'absent', archived: false, absentDayCount: 90 },
  archived: { kind: 'archived', archived: true },
};
