import { BRANCH_ID, BUSINESS_ID, createSequentialId, defineBuilder } from './defaults';

export const buildService = defineBuilder(() => ({
  businessId: BUSINESS_ID,
  name: 'Haircut',
  category: 'Hair',
  type: 'service',
  price: 50_000,
  durationMin: 30,
  commissionPct: 40,
  commissionAmount: null,
  barberPrices: [],
  isOpenPrice: false,
  cost: null,
  pictureId: null,
  glyph: null,
  color: null,
  archived: false,
  branchPrices: [],
  trackStock: false,
  lowStockThreshold: 0,
}));

export const buildStockLevel = defineBuilder(() => ({
  serviceId: createSequentialId(),
  branchId: BRANCH_ID,
  quantity: 10,
  countedAt: null,
}));
