import { BUSINESS_ID, defineBuilder, getTimestamp } from './defaults';

export const buildCustomer = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  name: 'Budi Santoso',
  phone: null,
  notes: '',
  pointsBalance: 0,
  visitCount: 0,
  lastVisitAt: null,
  totalSpent: 0,
  usedVoucherIds: [],
  lastMessagedAt: null,
  archived: false,
  mergedIds: [],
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
  oncePerCustomer: false,
  usedCount: 0,
  active: true,
}));
