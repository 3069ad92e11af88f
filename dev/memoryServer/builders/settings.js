import { DEFAULT_TIME_ZONE } from '../../../src/domain/dates';
import { BRANCH_ID, BUSINESS_ID, defineBuilder, getTimestamp } from './defaults';

export const buildBusiness = defineBuilder(() => ({
  id: BUSINESS_ID,
  name: 'Pangkas Jaya',
  receiptFooter: '',
  logoId: null,
  qrisPictureId: null,
  bankName: null,
  bankAccountNumber: null,
  bankAccountHolder: null,
  sharesNotesWithBarbers: false,
  pointsPerAmount: 10_000,
  discountLimitPct: 50,
  cashOutLimit: 200_000,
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
  publicSlug: null,
  allowsOnlineBooking: false,
  sharedDrawer: false,
  qrisPictureId: null,
  openingHours: [],
  archived: false,
}));

export const BUSINESS = buildBusiness();

export const BRANCH = buildBranch({ id: BRANCH_ID });
