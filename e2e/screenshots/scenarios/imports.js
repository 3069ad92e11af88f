/** Moving in from another product: the preview's questions and changes, then leaving again. */
import { registerBusiness } from '../../support/shop';
import {
  chooseCsvFile,
  fillInput,
  openRoute,
  scrollToEnd,
  signInWith,
  tapButton,
  tapLabel,
  tapText,
  waitForLabel,
} from '../steps';

const FIRST_CUSTOMERS = [
  'Name,Email,Phone,Points,Last Visit,Total # of orders,Note',
  'Budi,budi@example.com,081200000001,24,02/09/2024,9,Low fade',
  'Agus Wijaya,,,8,10/07/2024,14,',
  'Hendra Gunawan,,081200000003,31,03/04/2024,4,',
];
const LATER_CUSTOMERS = [
  'Daftar pelanggan',
  'Nama,No. HP,Catatan',
  'Budi Santoso,081200000001,High fade with a hard part',
  'Agus Wijaya,081200000002,',
  'Raka Gunawan,081200000003,',
  'Eko Saputra,12,',
];
const ITEMS = [
  'Category,SKU,Items Name (Do Not Edit),Variant name,Basic - Price,In Stock,Cost Amount',
  'Haircut,,Gentleman Cut,Senior,65000,,',
  'Coloring,,Fashion Color,,,,',
  'Styling,PM1,Pomade,Oil based,85000,12,52000',
];

const confirmCustomers = tapButton('imports:customers.confirm', { count: 3, formattedCount: '3' });
const waitForPreview = waitForLabel('imports:columns.title');

export const IMPORT_SCENARIO = [
  {
    route: 'Import',
    state: 'date-question',
    steps: [
      async (app) => signInWith((await registerBusiness()).admin)(app),
      waitForLabel('account:setup.services.title'),
      openRoute('Import'),
      chooseCsvFile('moka-customers.csv', FIRST_CUSTOMERS),
      waitForPreview,
    ],
  },
  { route: 'Import', state: 'date-order', steps: [tapLabel('imports:dateOrder.unanswered')] },
  {
    route: 'Import',
    state: 'visits',
    steps: [
      tapLabel('imports:dateOrder.day_first.label'),
      waitForLabel('imports:customers.confirm', { count: 3, formattedCount: '3' }),
      scrollToEnd(),
    ],
  },
  {
    route: 'Import',
    state: 'match-question',
    steps: [
      confirmCustomers,
      tapButton('imports:result.importAnother'),
      chooseCsvFile('pelanggan.csv', LATER_CUSTOMERS),
      waitForPreview,
    ],
  },
  { route: 'Import', state: 'changes', steps: [scrollToEnd()] },
  { route: 'Import', state: 'matches', steps: [tapLabel('imports:matches.title')] },
  {
    route: 'Import',
    state: 'categories',
    steps: [
      tapButton('imports:apply'),
      openRoute('Import', { importType: 'services' }),
      chooseCsvFile('moka-items.csv', ITEMS),
      waitForPreview,
    ],
  },
  {
    route: 'Import',
    state: 'category',
    steps: [tapText('Haircut'), fillInput('imports:fields.commission_pct', '40')],
  },
  { route: 'Import', state: 'items', steps: [tapButton('imports:apply'), scrollToEnd()] },
  {
    route: 'Export',
    state: 'everything',
    steps: [
      openRoute('Export', { exportType: 'everything' }),
      waitForLabel('reports:export.submitEverything'),
      scrollToEnd(),
    ],
  },
];
