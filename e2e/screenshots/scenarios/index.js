import { ACCOUNT_SCENARIO } from './account';
import { ADMIN_SCENARIO } from './admin';
import { BARBER_SCENARIO } from './barber';
import { BOOKING_CHANGES_SCENARIO, BOOKINGS_SCENARIO } from './bookings';
import { CASHIER_SCENARIO } from './cashier';
import { CHECKOUT_SCENARIO } from './checkout';
import { CORRECTIONS_SCENARIO } from './corrections';
import { COUNTER_SCENARIO, COUNTER_SETUP_SCENARIO } from './counter';
import { CUSTOMER_PAGES_SCENARIO } from './customerPages';
import { DOUBLED_WAGES_SCENARIO } from './doubledWages';
import { EXTREME_CONTENT_SCENARIO } from './extremeContent';
import { FAULT_SCENARIO } from './faults';
import { FORMS_SCENARIO } from './forms';
import { GUEST_SCENARIO } from './guest';
import { IMPORT_SCENARIO } from './imports';
import { LATE_SHIFT_SCENARIO } from './lateShifts';
import { LOADING_CUSTOMERS_SCENARIO } from './loadingCustomers';
import { NEW_BUSINESS_SCENARIO } from './newBusiness';
import { OVERNIGHT_SCENARIO } from './overnight';
import { OWNER_SCENARIO, REASONS_SCENARIO } from './owner';
import { PAY_SCENARIO } from './pay';
import { PICTURES_SCENARIO } from './pictures';
import { PRICES_SCENARIO, TERMS_SCENARIO } from './prices';
import { PROFIT_SCENARIO } from './profit';
import { RECORDS_SCENARIO } from './records';
import { REVIEW_SCENARIO } from './reviews';
import { RESTORE_SCENARIO } from './restore';
import { SHARED_DRAWER_SCENARIO } from './sharedDrawer';
import { TABLET_CART_SCENARIO, TABLET_LAYOUT_SCENARIO } from './tablet';

/**
 * A scenario loads the page once, and takes its captures in order.
 * @type {Record<string, import('../capture').Capture[]>}
 */
export const SCENARIOS = {
  guest: GUEST_SCENARIO,
  account: ACCOUNT_SCENARIO,
  cashier: CASHIER_SCENARIO,
  checkout: CHECKOUT_SCENARIO,
  overnight: OVERNIGHT_SCENARIO,
  barber: BARBER_SCENARIO,
  bookings: BOOKINGS_SCENARIO,
  'booking-changes': BOOKING_CHANGES_SCENARIO,
  admin: ADMIN_SCENARIO,
  records: RECORDS_SCENARIO,
  'owner-today': OWNER_SCENARIO,
  'owner-reasons': REASONS_SCENARIO,
  'customer-pages': CUSTOMER_PAGES_SCENARIO,
  'new-business': NEW_BUSINESS_SCENARIO,
  imports: IMPORT_SCENARIO,
  corrections: CORRECTIONS_SCENARIO,
  'pay-rules': PAY_SCENARIO,
  counter: COUNTER_SCENARIO,
  'counter-setup': COUNTER_SETUP_SCENARIO,
  reviews: REVIEW_SCENARIO,
  'late-shifts': LATE_SHIFT_SCENARIO,
  'shared-drawer': SHARED_DRAWER_SCENARIO,
  forms: FORMS_SCENARIO,
  pictures: PICTURES_SCENARIO,
  prices: PRICES_SCENARIO,
  'price-terms': TERMS_SCENARIO,
  profit: PROFIT_SCENARIO,
  'doubled-wages': DOUBLED_WAGES_SCENARIO,
  faults: FAULT_SCENARIO,
  'loading-customers': LOADING_CUSTOMERS_SCENARIO,
  restore: RESTORE_SCENARIO,
  'tablet-cart': TABLET_CART_SCENARIO,
  'tablet-layouts': TABLET_LAYOUT_SCENARIO,
  'extreme-content': EXTREME_CONTENT_SCENARIO,
};
