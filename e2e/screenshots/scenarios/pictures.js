/** A new shop adds its pictures and payment details, and shows them at a sale. */
import { chooseFile, choosePicture, uploadPicture } from '../../support/pictures';
import { addService, createShop, openShift } from '../../support/shop';
import {
  configureAdapter,
  fillInput,
  openRoute,
  scrollToEnd,
  scrollToLabel,
  setNetwork,
  signInToNewShop,
  syncNow,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapPay,
  tapText,
  waitForLabel,
} from '../steps';

async function arrangeShop() {
  const shop = await createShop();
  await addService(shop, { name: 'Executive', price: 120_000 });
  await addService(shop, { name: 'Beard trim', price: 30_000 });
  await addService(shop, { name: 'Matte pomade', price: 85_000, type: 'product', durationMin: 0 });
  await openShift({ ...shop, cashier: shop.admin });
  return shop;
}

/** `noun` selects the field's labels. */
function pickPicture(kind, noun = kind) {
  return async (app) => {
    await choosePicture(app.page, app.t(`pictures:field.${noun}.choose`), kind);
    await waitForLabel(`pictures:field.${noun}.change`)(app);
  };
}

const pickDamagedFile = ({ page, t }) =>
  chooseFile(page, t('pictures:field.qris.choose'), Buffer.from('not a picture'));

const tapSwatch =
  (key) =>
  ({ page, t }) =>
    page.getByRole('radio', { name: t(key), exact: true }).tap();

const waitForToast = ({ page }) => page.getByRole('status').waitFor();

async function replaceQrisPicture({ page, shop }) {
  await shop.admin.api.patch('/business', {
    qrisPictureId: await uploadPicture(page, shop, 'qris'),
  });
}

const SAVE_STEPS = [tapButton('save'), waitForToast];

export const PICTURES_SCENARIO = [
  {
    route: 'PaymentDetails',
    state: 'empty',
    steps: [signInToNewShop(arrangeShop), openRoute('PaymentDetails')],
  },
  {
    route: 'PaymentDetails',
    state: 'corrupt-file',
    steps: [pickDamagedFile, waitForLabel('pictures:field.unreadable')],
  },
  {
    route: 'PaymentDetails',
    state: 'uploading',
    isPending: true,
    steps: [
      pickPicture('qris'),
      fillInput('pictures:bank.name', 'BCA'),
      fillInput('pictures:bank.number', '527 104 8836'),
      fillInput('pictures:bank.holderName', 'Raka Pratama'),
      scrollToLabel('pictures:field.qris.change'),
      setNetwork({ delayMs: 3_000 }),
      tapButton('save'),
    ],
  },
  {
    route: 'BusinessProfile',
    state: 'logo',
    steps: [
      setNetwork({ delayMs: 0 }),
      waitForToast,
      openRoute('BusinessProfile'),
      pickPicture('logo'),
    ],
  },
  {
    route: 'BranchForm',
    state: 'qris',
    steps: [...SAVE_STEPS, openRoute('Branches'), tapFirstRow(/Kemang/), scrollToEnd()],
  },
  {
    route: 'ServiceForm',
    state: 'suggested',
    steps: [openRoute('Services'), tapText('Executive'), scrollToLabel('pictures:item.look')],
  },
  {
    route: 'ServiceForm',
    state: 'glyph',
    steps: [
      tapLabel('pictures:item.look'),
      tapSwatch('pictures:tones.purple'),
      tapSwatch('pictures:glyphs.crown-outline'),
    ],
  },
  {
    route: 'ServiceForm',
    state: 'photo',
    steps: [
      tapButton('done'),
      ...SAVE_STEPS,
      openRoute('Services'),
      tapText('Matte pomade'),
      pickPicture('item', 'photo'),
    ],
  },
  { route: 'Services', state: 'pictures', steps: SAVE_STEPS },
  {
    route: 'StaffForm',
    state: 'photo',
    steps: [
      openRoute('Staff'),
      tapText('Dimas'),
      pickPicture('staff', 'photo'),
      tapSwatch('pictures:tones.orange'),
      scrollToLabel('pictures:color'),
    ],
  },
  { route: 'Staff', state: 'photo', steps: SAVE_STEPS },
  { route: 'Queue', state: 'photo' },
  {
    route: 'Pos',
    state: 'pictures',
    steps: [openRoute('Pos'), tapText('Dimas'), tapFirstRow(/^Matte pomade, /)],
  },
  {
    route: 'Payment',
    state: 'bank-account',
    steps: [tapPay(), tapLabel('methods.transfer'), scrollToEnd()],
  },
  { route: 'Payment', state: 'qris', steps: [tapLabel('methods.qris')] },
  { route: 'Payment', state: 'qris-code', steps: [tapLabel('pictures:qris.show')] },
  {
    route: 'Payment',
    state: 'qris-pending',
    steps: [
      tapButton('close'),
      configureAdapter('pictureFiles', { failsWrites: true }),
      replaceQrisPicture,
      syncNow(),
      scrollToEnd(),
    ],
  },
];
