import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';

const FLAG_STYLES = {
  ticket_without_sale: { icon: 'ticket-outline', tone: 'danger' },
  ticket_cancelled_in_service: { icon: 'ticket-outline', tone: 'danger' },
  large_discount: { icon: 'pricetag-outline', tone: 'danger' },
  large_cash_out: { icon: 'arrow-up', tone: 'danger' },
  wage_overpayment: { icon: 'people-outline', tone: 'danger' },
  drawer_difference: { icon: 'wallet-outline', tone: 'warning' },
  opening_difference: { icon: 'lock-open-outline', tone: 'warning' },
  replaced_price: { icon: 'pricetags-outline', tone: 'warning' },
  late_entry: { icon: 'time-outline', tone: 'warning' },
  pending_review: { icon: 'file-tray-full-outline', tone: 'info' },
};

const LOG_STYLES = {
  void: { icon: 'close-circle-outline', tone: 'danger' },
  correction: { icon: 'create-outline', tone: 'info' },
  refund: { icon: 'return-down-back-outline', tone: 'warning' },
  review_decision: { icon: 'checkmark-done-outline', tone: 'success' },
  stock_count: { icon: 'cube-outline', tone: 'info' },
  price_change: { icon: 'pricetags-outline', tone: 'primary' },
  rate_change: { icon: 'cash-outline', tone: 'primary' },
  role_change: { icon: 'people-outline', tone: 'primary' },
  settings_change: { icon: 'settings-outline', tone: 'neutral' },
  expense_change: { icon: 'receipt-outline', tone: 'neutral' },
  import: { icon: 'cloud-upload-outline', tone: 'neutral' },
};

export const FLAG_TYPES = Object.keys(FLAG_STYLES);
export const LOG_TYPES = Object.keys(LOG_STYLES);

const RECORD_NAMERS = {
  cash_movement: (name, t) => translateEnum(t, 'shifts:categories', name),
  import: (name, t) => translateEnum(t, 'activity:importTypes', name),
  review: (name, t) => translateEnum(t, 'activity:entryTypes', name),
  ticket: (number, t) => t('activity:ticket', { number }),
};

const RECORD_ROUTES = {
  attendance: () => ['AttendanceLog'],
  branch: ({ recordId }) => ['BranchForm', { branchId: recordId }],
  cash_movement: ({ shiftId }) => ['ShiftSummary', { shiftId }],
  review: ({ recordId }) => ['ReviewDetail', { reviewId: recordId }],
  sale: ({ recordId }) => ['TransactionDetail', { transactionId: recordId }],
  service: ({ recordId }) => ['ServiceForm', { serviceId: recordId }],
  shift: ({ shiftId }) => ['ShiftSummary', { shiftId }],
  staff: ({ recordId }) => ['StaffForm', { staffId: recordId }],
  stock: ({ recordId, branchId }) => ['StockDetail', { serviceId: recordId, branchId }],
  voucher: ({ recordId }) => ['VoucherForm', { voucherId: recordId }],
};

// Each field is required, so it lacks an old value only in the event that creates its record.
const NAME_FIELDS = {
  branch: 'name',
  device: 'name',
  service: 'name',
  staff: 'name',
  voucher: 'code',
};

export function isCreation({ recordType, changes }) {
  return changes.some(
    ({ field, oldValue }) => field === NAME_FIELDS[recordType] && oldValue === null,
  );
}

function getTitle(event, t) {
  const { type, amount, recordType } = event;
  if (isCreation(event)) return t(`activity:creationTitles.${recordType}`);
  const amountKey = `activity:amountTitles.${type}.${amount < 0 ? 'negative' : 'positive'}`;
  return t([amountKey, `activity:types.${type}`, 'common:unknownValue'], {
    amount: formatRupiah(Math.abs(amount)),
  });
}

/** `route` holds the arguments of `navigate`. A record without a screen of its own has none. */
export function describeEvent(event, t) {
  const { type, recordType, recordName } = event;

  return {
    ...getEnumStyle({ ...FLAG_STYLES, ...LOG_STYLES }, type),
    title: getTitle(event, t),
    recordName: RECORD_NAMERS[recordType]?.(recordName, t) ?? recordName,
    route: RECORD_ROUTES[recordType]?.(event),
  };
}
