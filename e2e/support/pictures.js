/** Draws invented pictures, and hands them to the app or to the API. */
import { randomUUID } from 'node:crypto';

import { createQrCodeUri } from '../../src/domain/qrCode';
import { getButton } from './app';

const fillSvg = (shapes) => `<svg viewBox="0 0 100 100" width="600">${shapes}</svg>`;

/** The HTML of a picture of each kind. */
const DRAWINGS = {
  qris: `<div style="width: 600px; padding: 24px 0; font: bold 32px sans-serif; text-align: center">
    <div style="font-size: 64px">QRIS</div>PANGKAS SENJA
    <img src="${createQrCodeUri('https://example.com/not-a-payment-code')}" width="600">
    Satu QRIS untuk semua</div>`,
  logo: fillSvg(`<circle cx="50" cy="50" r="48" fill="#222C5E"/>
    <path d="M22 58a28 28 0 0 1 56 0z" fill="#F7B23F"/>
    <path d="M22 66h56M32 75h36" stroke="#FFF" stroke-width="4"/>`),
  staff: fillSvg(`<path d="M0 0h100v100H0z" fill="#B9CBD6"/>
    <ellipse cx="50" cy="102" rx="40" ry="30" fill="#2B3668"/>
    <ellipse cx="50" cy="46" rx="20" ry="24" fill="#C68B5E"/>
    <path d="M28 44c-4-34 48-34 44 0-8-16-36-16-44 0" fill="#1D1A1A"/>`),
  item: fillSvg(`<path d="M0 0h100v100H0z" fill="#C9A27A"/>
    <rect x="32" y="44" width="36" height="20" rx="3" fill="#20242E"/>
    <rect x="30" y="36" width="40" height="9" rx="2" fill="#E8E2D2"/>
    <path d="M40 54h20" stroke="#F7B23F" stroke-width="4"/>`),
};

/** Returns the bytes of a PNG file. */
async function drawPicture(page, kind) {
  const drawingPage = await page
    .context()
    .browser()
    .newPage({ deviceScaleFactor: 1, isMobile: false });
  await drawingPage.setContent(DRAWINGS[kind]);
  const buffer = await drawingPage.locator('body > *').screenshot({ omitBackground: true });
  await drawingPage.close();
  return buffer;
}

/** Taps the button `name`, and chooses a file that holds `buffer`. */
export async function chooseFile(page, name, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, name).tap(),
  ]);
  await fileChooser.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}

export async function choosePicture(page, name, kind) {
  await chooseFile(page, name, await drawPicture(page, kind));
}

/** Returns the id of a new picture of the shop. */
export async function uploadPicture(page, { admin }, kind) {
  const formData = new FormData();
  formData.append('kind', kind);
  formData.append('file', new File([await drawPicture(page, kind)], 'picture.png'));
  return (await admin.api.put(`/pictures/${randomUUID()}`, formData)).id;
}

export function waitForStoredPicture(page) {
  return page.waitForFunction(
    () => Object.keys(globalThis.klimisDev.adapters.pictureFiles.uris).length > 0,
  );
}
