export const INDONESIAN_TIME_ZONES = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'];

// Hermes has no Intl.supportedValuesOf, so the app cannot list every zone.
export const NEARBY_TIME_ZONES = [
  'Asia/Bangkok',
  'Asia/Brunei',
  'Asia/Dili',
  'Asia/Kuala_Lumpur',
  'Asia/Manila',
  'Asia/Singapore',
];

const ABBREVIATIONS = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB (Pontianak)',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

/** Returns the abbreviation of an Indonesian zone, and the city of any other IANA zone. */
export function formatTimeZone(timeZone) {
  return ABBREVIATIONS[timeZone] ?? timeZone.split('/').pop().replaceAll('_', ' ');
}

/** Returns `timeText` followed by the name of `timeZone`, such as "09:00 WITA". */
export function appendTimeZone(timeText, timeZone) {
  return `${timeText}\u00a0${formatTimeZone(timeZone)}`;
}
