import { DEFAULT_TIME_ZONE, getBusinessDate } from '../../../src/domain/dates';

let idCount = 0;

/** Returns a UUID whose first 8 digits, a sale's reference, differ on each call. */
export function createSequentialId() {
  idCount += 1;
  return `${String(idCount).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

export const BUSINESS_ID = createSequentialId();
export const BRANCH_ID = createSequentialId();
export const getTimestamp = () => new Date().toISOString();
export const getToday = () => getBusinessDate(new Date(), DEFAULT_TIME_ZONE);

export function defineBuilder(getDefaults) {
  return (fields = {}) => ({ id: createSequentialId(), ...getDefaults(fields), ...fields });
}
