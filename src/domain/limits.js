import apiConstants from './apiConstants.json';

/** The constants of the server's `limits.py`, by camelCase name. */
export const LIMITS = apiConstants.limits;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const isNotBlank = (text) => text.trim() !== '';
const isEmailAddress = (text) => EMAIL_PATTERN.test(text.trim());
const fitsPasswordLimit = (text) =>
  new TextEncoder().encode(text).length <= LIMITS.maxPasswordBytes;

/** Rules for react-hook-form. A rule's name selects its message, `common:validation.<name>`. */
export const RULES = {
  required: { required: true },
  name: { required: true, maxLength: LIMITS.maxNameLength, validate: { required: isNotBlank } },
  note: { maxLength: LIMITS.maxNoteLength },
  reason: { required: true, maxLength: LIMITS.maxNoteLength, validate: { required: isNotBlank } },
  email: { required: true, validate: { email: isEmailAddress } },
  newPassword: {
    required: true,
    minLength: LIMITS.minPasswordLength,
    validate: { passwordSize: fitsPasswordLimit },
  },
  amount: { required: true, max: LIMITS.maxAmount },
  positiveAmount: { required: true, min: 1, max: LIMITS.maxAmount },
  optionalAmount: { max: LIMITS.maxAmount },
  percent: { required: true, max: LIMITS.maxPercent },
  optionalPercent: { max: LIMITS.maxPercent },
};
