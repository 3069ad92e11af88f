import { formatCoordinates, parseCoordinates } from '../../../../domain/settings/coordinates';

const DEFAULT_ATTENDANCE_RADIUS_M = 150;
const NO_COORDINATES = { lat: null, lng: null };

export function createFormValues(timeZone) {
  return {
    name: '',
    code: '',
    address: '',
    timeZone,
    coordinates: '',
    attendanceRadiusM: DEFAULT_ATTENDANCE_RADIUS_M,
    sharedDrawer: false,
    qrisPictureId: null,
  };
}

export function convertToFormValues(branch) {
  const { name, code, address, timeZone, attendanceRadiusM, sharedDrawer } = branch;
  const coordinates = branch.lat === null ? '' : formatCoordinates(branch);
  return {
    name,
    code,
    address,
    timeZone,
    coordinates,
    attendanceRadiusM,
    sharedDrawer,
    qrisPictureId: branch.qrisPictureId ?? null,
  };
}

/** Leaves out an empty `code`, so that the server assigns or keeps one. */
export function convertToRequestBody({ code, coordinates, ...values }) {
  return {
    ...values,
    ...(parseCoordinates(coordinates) ?? NO_COORDINATES),
    code: code.trim() || undefined,
  };
}
