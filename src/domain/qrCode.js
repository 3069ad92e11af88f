import createQrCode from 'qrcode-generator';

/** Returns a black-on-white image that fills any size, with the margin that scanners need. */
export function createQrCodeSvg(text) {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(text);
  qrCode.make();
  return qrCode.createSvgTag({ cellSize: 1, scalable: true });
}

/** Returns the image as the `src` of an HTML `img`. */
export function createQrCodeUri(text) {
  return `data:image/svg+xml,${encodeURIComponent(createQrCodeSvg(text))}`;
}
