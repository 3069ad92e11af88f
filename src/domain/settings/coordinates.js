const NUMBER = /\d+(?:[.,]\d+)?/.source;
const SEXAGESIMAL_ANGLE = `${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?`;
// The fraction is required, or else the single number "-6,26" would read as a pair.
const DECIMAL_ANGLE = /\d+[.,]\d+/.source;
const ANGLE = `[-+]?(?:${SEXAGESIMAL_ANGLE}|${DECIMAL_ANGLE})`;

// Hemispheres are abbreviated in English (N, S, E, W) or Indonesian (LU, LS, BT, BB; U, S, T, B).
const PAIR_PATTERN = new RegExp(`^(${ANGLE}) ?(N|L?U|L?S)?[ ,;]+(${ANGLE}) ?(E|W|B?T|B?B)?$`);
const NEGATIVE_HEMISPHERES = ['S', 'LS', 'W', 'B', 'BB'];

const LINK_PATTERN = /https?:\/\/|geo:/i;
// In order of preference: a link can hold both a pin and the center of the visible map.
const LINK_COORDINATE_PATTERNS = [
  /.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(-?\d+\.\d+),(-?\d+\.\d+)/,
  /[?&]mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /(?:geo:|\/place\/|\/search\/)(-?\d+\.\d+),(-?\d+\.\d+)/,
  /(?:\/@|#map=\d+\/)(-?\d+\.\d+)[,/](-?\d+\.\d+)/,
];

/** Six decimals are about 0.1 m. */
const roundDegrees = (degrees) => Number(degrees.toFixed(6));

function createCoordinates(lat, lng) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange ? { lat: roundDegrees(lat), lng: roundDegrees(lng) } : null;
}

/** Returns signed degrees, or NaN when the minutes or seconds are out of range. */
function parseAngle(text, hemisphere) {
  const [degrees, minutes = 0, seconds = 0] = text
    .match(new RegExp(NUMBER, 'g'))
    .map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds > 60) return NaN;

  const sign = text.startsWith('-') || NEGATIVE_HEMISPHERES.includes(hemisphere) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function normalizeSymbols(text) {
  return text
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .toUpperCase();
}

function parsePair(text) {
  const match = normalizeSymbols(text).match(PAIR_PATTERN);
  if (!match) return null;
  const [, lat, latHemisphere, lng, lngHemisphere] = match;
  return createCoordinates(parseAngle(lat, latHemisphere), parseAngle(lng, lngHemisphere));
}

function parseLink(text) {
  const link = text.replace(/%2C/gi, ',').replace(/%20|\+/g, '');
  const match = LINK_COORDINATE_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean);
  return match ? createCoordinates(Number(match[1]), Number(match[2])) : null;
}

export function containsLink(text) {
  return LINK_PATTERN.test(text);
}

/** Returns `{ lat, lng }` from coordinates or a link as a map app copies them, or else null. */
export function parseCoordinates(text) {
  return containsLink(text) ? parseLink(text) : parsePair(text);
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
