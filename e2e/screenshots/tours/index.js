import { ADMIN_TOUR } from './admin';
import { BARBER_TOUR } from './barber';
import { CASHIER_TOUR } from './cashier';
import { EXTREME_CONTENT_TOUR } from './extremeContent';
import { FAULT_TOUR } from './faults';
import { GUEST_TOUR } from './guest';
import { NEW_BUSINESS_TOUR } from './newBusiness';

/**
 * A tour loads the page once, and takes its captures in order.
 * @type {Record<string, import('../capture').Capture[]>}
 */
export const TOURS = {
  guest: GUEST_TOUR,
  cashier: CASHIER_TOUR,
  barber: BARBER_TOUR,
  admin: ADMIN_TOUR,
  'new-business': NEW_BUSINESS_TOUR,
  faults: FAULT_TOUR,
  'extreme-content': EXTREME_CONTENT_TOUR,
};
