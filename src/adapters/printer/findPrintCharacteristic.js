import { fullUUID } from 'react-native-ble-plx';

import { DeviceError } from '../DeviceError';

/** The characteristics on which common thermal printers take print data, in order of preference. */
const KNOWN_CHARACTERISTIC_UUIDS = [
  '2af1',
  'ff02',
  'ffe1',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  'ae01',
].map(fullUUID);

/** Generic Access, Generic Attribute and Device Information. A write there can rename the device. */
const METADATA_SERVICE_UUIDS = ['1800', '1801', '180a'].map(fullUUID);

function acceptsData(characteristic) {
  const isWritable =
    characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse;
  return isWritable && !METADATA_SERVICE_UUIDS.includes(fullUUID(characteristic.serviceUUID));
}

function listKnownCharacteristics(characteristics) {
  return KNOWN_CHARACTERISTIC_UUIDS.flatMap((knownUuid) =>
    characteristics.filter(({ uuid }) => fullUUID(uuid) === knownUuid),
  );
}

/** Returns a known print characteristic of the connected `device`, else its first writable one. */
export async function findPrintCharacteristic(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));

  const candidates = characteristics.flat().filter(acceptsData);
  if (candidates.length === 0) throw new DeviceError('not_a_printer');
  return listKnownCharacteristics(candidates)[0] ?? candidates[0];
}
