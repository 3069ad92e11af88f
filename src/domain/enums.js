// A newer server can send an enum value that this version of the app does not know.
import apiConstants from './apiConstants.json';

/** The values of each enum in `openapi.json`, by schema name. */
export const ENUMS = apiConstants.enums;

const UNKNOWN_VALUE_STYLE = { icon: 'ellipsis-horizontal', tone: 'neutral' };

export function isKnownValue(enumName, value) {
  return ENUMS[enumName].includes(value);
}

/** Returns `value`, or 'unknown', which groups the values that `enumName` lacks. */
export function normalizeEnumValue(enumName, value) {
  return isKnownValue(enumName, value) ? value : 'unknown';
}

/** Returns the text of `value` under `keyPath`, or "Other" if it has none. */
export function translateEnum(t, keyPath, value) {
  return t([`${keyPath}.${value}`, 'common:unknownValue']);
}

/** Returns the `{icon, tone}` of `value` in `styles`, or a neutral one. */
export function getEnumStyle(styles, value) {
  return styles[value] ?? UNKNOWN_VALUE_STYLE;
}
