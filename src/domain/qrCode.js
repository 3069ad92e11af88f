import createQrCode from 'qrcode-generator';

const MODULE_SIZE_PX = 12;

/** Returns the data URI of a black-on-white image, with the margin that scanners need. */
export function createQrCodeUri(text) {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(text);
  qrCode.make();
  return qrCode.createDataURL(MODULE_SIZE_PX);
}
