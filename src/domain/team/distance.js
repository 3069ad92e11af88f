const EARTH_RADIUS_M = 6_371_000;
const KILOMETER_FORMAT_THRESHOLD_M = 10_000;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{lat, lng}` in whole meters, rounded half up. */
export function calculateDistanceM(origin, destination) {
  const originLat = convertToRadians(origin.lat);
  const destinationLat = convertToRadians(destination.lat);
  const latTerm = Math.sin((destinationLat - originLat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(originLat) * Math.cos(destinationLat) * lngTerm;
  // For antipodal positions, rounding can push `haversine` above 1.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

export function formatDistance(distanceM) {
  return distanceM > KILOMETER_FORMAT_THRESHOLD_M
    ? `${Math.round(distanceM / 1_000)} km`
    : `${distanceM} m`;
}
