import { expect } from '@playwright/test';

import { buildPdfPage } from '../src/printing/pdfPage';
import { buildTransactionLine } from '../src/test/builders';
import { buildReceipt } from '../src/test/documents';
import { getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { uploadPicture, waitForStoredPicture } from './support/pictures';
import { createCashierShop, openShift, recordSale } from './support/shop';

const POINTS_PER_INCH = 72;

async function countPdfPages(page, { html, widthPt, heightPt }) {
  await page.goto('about:blank');
  await page.setContent(html);
  const pdf = await page.pdf({
    width: `${widthPt / POINTS_PER_INCH}in`,
    height: `${heightPt / POINTS_PER_INCH}in`,
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test("a printer paired before a restart prints each sale with the server's number", async ({
  page,
}) => {
  const shop = await createCashierShop();
  await openShift(shop);
  await signIn(page, shop.cashier);
  await openTab(page, 'More');
  await getButton(page, /printer/i).tap();
  await getButton(page, 'Search for printers').tap();
  await getText(page, 'RPP02N').tap();
  await page.getByRole('switch', { name: 'Print after each sale' }).tap();
  await page.reload();

  await page.getByRole('radio', { name: 'Dimas' }).tap();
  await getButton(page, /^Haircut, /).tap();
  await getButton(page, 'Pay').tap();
  await getButton(page, /^Confirm Rp/).tap();

  await expect
    .poll(() =>
      page.evaluate(() => globalThis.klimisDev.adapters.printer.jobs.map(({ text }) => text)),
    )
    .toEqual([expect.stringMatching(/No\. +B1-\d{8}-0001/)]);
});

for (const lineCount of [1, 40]) {
  test(`the PDF of a ${lineCount}-line sale is a single page`, async ({ page }) => {
    const line = buildTransactionLine({
      name: 'Paket Potong Rambut Keramas dan Pijat',
      unitPrice: 90_000,
    });

    const pdfPage = buildPdfPage(buildReceipt({ lines: Array(lineCount).fill(line) }));

    expect(await countPdfPages(page, pdfPage)).toBe(1);
  });
}

test('the shared PDF of a sale with a logo is a single page', async ({ page }) => {
  const shop = await createCashierShop();
  await shop.admin.api.patch('/business', { logoId: await uploadPicture(page, shop, 'logo') });
  const { clientId } = await recordSale(shop, { shift: await openShift(shop) });
  await signIn(page, shop.cashier);
  await openTab(page, 'POS');
  await waitForStoredPicture(page);
  await page.evaluate((params) => globalThis.klimisDev.navigationRef.navigate('Receipt', params), {
    clientId,
  });

  await getButton(page, 'Share PDF').tap();

  const pdfPage = await page.waitForFunction(() => globalThis.klimisDev.adapters.pdf.documents[0]);
  expect(await countPdfPages(page, await pdfPage.jsonValue())).toBe(1);
});
