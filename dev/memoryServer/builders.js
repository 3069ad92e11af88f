// Complete API records with default values. Each builder takes the fields to override.
import { DEFAULT_TIME_ZONE, getBusinessDate } from '../../src/domain/dates';

let idCount = 0;

/** Returns a UUID whose first 8 digits, a sale's reference, differ on each call. */
export function createSequentialId() {
  idCount += 1;
  return `${String(idCount).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

const BUSINESS_ID = createSequentialId();
const BRANCH_ID = createSequentialId();
const getTimestamp = () => new Date().toISOString();
const getToday = () => getBusinessDate(new Date(), DEFAULT_TIME_ZONE);

function defineBuilder(getDefaults) {
  return (fields = {}) => ({ id: createSequentialId(), ...getDefaults(fields), ...fields });
}

export const buildBusiness = defineBuilder(() => ({
  id: BUSINESS_ID,
  name: 'Pangkas Jaya',
  receiptFooter: '',
  pointsPerAmount: 10_000,
  pointValue: 100,
  createdAt: getTimestamp(),
}));

export const buildBranch = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  name: 'Kemang',
  code: 'B1',
  address: '',
  timeZone: DEFAULT_TIME_ZONE,
  lat: -6.2607,
  lng: 106.8137,
  attendanceRadiusM: 150,
  archived: false,
}));

export const buildStaff = defineBuilder(({ role = 'barber' }) => ({
  businessId: BUSINESS_ID,
  branchIds: [BRANCH_ID],
  name: 'Dimas',
  role,
  active: true,
  performsServices: role === 'barber',
  email: null,
  userId: null,
  commissionPct: null,
  invitationStatus: 'none',
}));

export const BUSINESS = buildBusiness();
export const BRANCH = buildBranch({ id: BRANCH_ID });
export const ADMIN = buildStaff({ name: 'Hendra', role: 'admin' });
export const CASHIER = buildStaff({ name: 'Sari', role: 'cashier' });
export const BARBER = buildStaff({ name: 'Agus', role: 'barber' });

export const buildService = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  name: 'Haircut',
  category: 'Hair',
  type: 'service',
  price: 50_000,
  durationMin: 30,
  commissionPct: 40,
  archived: false,
  branchPrices: [],
  trackStock: false,
  lowStockThreshold: 0,
}));

export const buildCustomer = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  name: 'Budi Santoso',
  phone: null,
  notes: '',
  pointsBalance: 0,
  visitCount: 0,
  lastVisitAt: null,
  archived: false,
  createdAt: getTimestamp(),
}));

export const buildVoucher = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  code: 'HEMAT10',
  kind: 'percent',
  value: 10,
  minSpend: 0,
  validFrom: '2020-01-01',
  validTo: '2099-12-31',
  maxUses: null,
  usedCount: 0,
  active: true,
}));

export const buildShift = defineBuilder(() => ({
  branchId: BRANCH_ID,
  cashierId: CASHIER.id,
  cashierName: CASHIER.name,
  businessDate: getToday(),
  openedAt: getTimestamp(),
  openingCash: 100_000,
  status: 'open',
  closedAt: null,
  countedCash: null,
  closeReason: null,
  summary: null,
}));

export const buildTransactionLine = defineBuilder(({ unitPrice = 50_000, qty = 1 }) => ({
  transactionId: createSequentialId(),
  serviceId: createSequentialId(),
  name: 'Haircut',
  unitPrice,
  qty,
  barberId: BARBER.id,
  barberName: BARBER.name,
  netAmount: unitPrice * qty,
  commissionAmount: 0,
}));

export const buildTransaction = defineBuilder(
  ({ clientId = createSequentialId(), total = 50_000, customerId = null }) => ({
    clientId,
    reference: clientId.slice(0, 8).toUpperCase(),
    receiptNo: `B1-${getToday().replaceAll('-', '')}-0001`,
    branchId: BRANCH_ID,
    shiftId: createSequentialId(),
    cashierId: CASHIER.id,
    cashierName: CASHIER.name,
    customerId,
    customerName: null,
    walkIn: customerId === null,
    lines: [buildTransactionLine({ unitPrice: total })],
    subtotal: total,
    manualDiscount: 0,
    voucherId: null,
    voucherCode: null,
    voucherDiscount: 0,
    pointsRedeemed: 0,
    pointsDiscount: 0,
    total,
    method: 'cash',
    amountPaid: total,
    change: 0,
    splitCashAmount: 0,
    tipAmount: 0,
    tipBarberId: null,
    tipBarberName: null,
    pointsEarned: 0,
    pointsBalanceAfter: null,
    status: 'paid',
    isAdjustment: false,
    voidReason: null,
    voidedAt: null,
    voidedByName: null,
    businessDate: getToday(),
    createdAt: getTimestamp(),
  }),
);

export const buildCashMovement = defineBuilder(() => ({
  shiftId: createSequentialId(),
  branchId: BRANCH_ID,
  direction: 'out',
  amount: 20_000,
  category: 'expense',
  note: '',
  staffId: null,
  createdAt: getTimestamp(),
}));

export const buildQueueTicket = defineBuilder(() => ({
  branchId: BRANCH_ID,
  date: getToday(),
  number: 1,
  name: 'Rudi',
  customerId: null,
  barberId: null,
  serviceIds: [],
  status: 'waiting',
  transactionId: null,
  createdAt: getTimestamp(),
  calledAt: null,
  startedAt: null,
  finishedAt: null,
}));

export const buildStockLevel = defineBuilder(() => ({
  serviceId: createSequentialId(),
  branchId: BRANCH_ID,
  quantity: 10,
}));

export const buildReview = defineBuilder(() => ({
  clientId: createSequentialId(),
  entryType: 'sale',
  staffId: CASHIER.id,
  staffName: CASHIER.name,
  branchId: BRANCH_ID,
  shiftId: null,
  payload: { lines: [], total: 50_000, method: 'cash', amountPaid: 50_000 },
  amount: 50_000,
  errorCode: 'shift_closed',
  errorMessage: 'This shift is already closed.',
  status: 'pending',
  resolutionReason: null,
  transactionId: null,
  createdAt: getTimestamp(),
  resolvedAt: null,
}));
