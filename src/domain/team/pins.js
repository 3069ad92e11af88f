import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { millisecondsInMinute } from 'date-fns/constants';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 5;
const MAX_LOCKOUT_MINUTES = 60;

export function isValidPin(text) {
  return text.length === PIN_LENGTH && /^\d+$/.test(text);
}

/** `pinHash` is the server's `pbkdf2-sha256$<iterations>$<salt in hex>$<key in hex>`. */
export function verifyPin(pin, pinHash) {
  const [, iterationCount, salt, key] = pinHash.split('$');
  return bytesToHex(pbkdf2(sha256, pin, hexToBytes(salt), { c: Number(iterationCount) })) === key;
}

/** The fifth wrong PIN in a row locks for a minute, and each further one for twice as long. */
export function calculateLockoutMs(failureCount) {
  if (failureCount < MAX_PIN_ATTEMPT_COUNT) return 0;
  const minutes = 2 ** (failureCount - MAX_PIN_ATTEMPT_COUNT);
  return Math.min(minutes, MAX_LOCKOUT_MINUTES) * millisecondsInMinute;
}
