import { BRANCH_ID, BUSINESS_ID, defineBuilder, getToday } from './defaults';

export const buildStaff = defineBuilder(({ role = 'barber' }) => ({
  businessId: BUSINESS_ID,
  branchIds: [BRANCH_ID],
  name: 'Dimas',
  role,
  active: true,
  performsServices: role === 'barber',
  pictureId: null,
  color: 0,
  daysOff: [],
  email: null,
  userId: null,
  commissionPct: null,
  overrideAppliesToProducts: true,
  invitationStatus: 'none',
  invitationExpiresAt: null,
}));

export const ADMIN = buildStaff({ name: 'Hendra', role: 'admin' });

export const CASHIER = buildStaff({ name: 'Sari', role: 'cashier' });

export const BARBER = buildStaff({ name: 'Agus', role: 'barber' });

export const buildWageBalance = defineBuilder(() => ({
  staffId: BARBER.id,
  branchId: BRANCH_ID,
  businessDate: getToday(),
  serviceCount: 0,
  tips: 0,
  unpaidAmount: 0,
  commission: 0,
  dailyMinimum: 0,
  paidTopUp: 0,
  lastClockIn: null,
  paysTopUp: false,
  isClockedOut: false,
  entryIds: [],
}));
