import { DeviceError } from '../../src/adapters/DeviceError';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const CENTRAL_JAKARTA = { lat: -6.1754, lng: 106.8272 };

export class FakeLocation {
  position = { ...CENTRAL_JAKARTA, accuracyM: 10 };
  distanceM = null;
  /** While set, `getCurrentPosition` rejects with this DeviceError code. */
  errorCode = null;

  async getCurrentPosition() {
    if (this.errorCode) throw new DeviceError(this.errorCode);
    return this.position;
  }

  /** Moves the position `distanceM` meters north of `origin`. */
  setDistanceFrom(origin, distanceM) {
    this.distanceM = distanceM;
    this.position = {
      ...this.position,
      lat: origin.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE,
      lng: origin.lng,
    };
  }
}
