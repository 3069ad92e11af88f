import { formatCoordinates, parseCoordinates } from './coordinates';

const SHOP = { lat: -6.2625, lng: 106.8125 };

test.each([
  '-6.2625, 106.8125',
  '-6.2625,106.8125',
  ' (−6.2625000 106.8125000)\n',
  '-6,2625, 106,8125',
  '-6,2625,106,8125',
  '-6,2625; 106,8125',
  '6.26250° S, 106.81250° E',
  '6,26250° LS, 106,81250° BT',
  `6°15'45.0"S 106°48'45.0"E`,
  '6° 15′ 45,0″ s, 106° 48′ 45,0″ t',
  '6°15’45”S 106°48’45”E',
  `-6°15.75' 106°48.75'`,
])('reads the coordinates %j', (text) => {
  expect(parseCoordinates(text)).toEqual(SHOP);
});

test.each([
  'https://maps.example/maps/@-6.2625,106.8125,17z',
  'https://maps.example/maps/search/-6.2625,+106.8125?entry=tts',
  'https://maps.example/maps/search/?api=1&query=-6.2625%2C106.8125',
  'Pangkas Senja https://maps.example/?ll=-6.2625,106.8125&q=Pangkas%20Senja',
  'https://maps.example/place?coordinate=-6.2625,106.8125',
  'https://maps.example/?mlat=-6.2625&mlon=106.8125#map=17/-6.1/106.1',
  'https://maps.example/#map=17/-6.2625/106.8125',
  'geo:-6.2625,106.8125?z=17',
])('reads the link %s', (text) => {
  expect(parseCoordinates(text)).toEqual(SHOP);
});

test('prefers the pin of a link to the center of its map', () => {
  const link =
    'https://maps.example/maps/place/Senja/@-6.1,106.1,12z/data=!8m2!3d-6.2625!4d106.8125';

  expect(parseCoordinates(link)).toEqual(SHOP);
});

test('reads the northern and western hemispheres', () => {
  expect(parseCoordinates(`3°30'N 98°45'W`)).toEqual({ lat: 3.5, lng: -98.75 });
});

test('keeps the sign within one degree south of the equator', () => {
  expect(parseCoordinates(`-0°30' 109°15'`)).toEqual({ lat: -0.5, lng: 109.25 });
});

test.each([
  ['empty text', ''],
  ['an address', 'Jl. Kemang Raya 12, Jakarta'],
  ['one number with a decimal comma', '-6,26'],
  ['longitude before latitude', '106.8125, -6.2625'],
  ['swapped hemispheres', '6.2625° E, 60.8125° S'],
  ['75 minutes', `6°75'S 106°48'E`],
  ['a short link', 'https://maps.example/Xy12AbC'],
])('rejects %s', (description, text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('reads back formatted whole degrees', () => {
  const coordinates = { lat: 0, lng: 109 };

  expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
});
