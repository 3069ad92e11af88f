/** Names of 60 characters, a price of Rp999.999.999, and 20 barbers. */
import { addService, openShift, recordSale, registerBusiness } from '../../support/shop';
import {
  confirmPayment,
  scrollToEnd,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
} from '../steps';

const BARBER_COUNT = 20;
const BUSINESS_NAME = 'Pangkas Rambut dan Perawatan Pria Senja Utama Jaya Nusantara';
const SERVICE_NAME = 'Paket lengkap potong, cuci, pijat kepala dan pewarnaan alami';
const CUSTOMER_NAME = 'Raden Mas Muhammad Budi Santoso Hadiningrat Kusumo Wardhanto';
const BARBER_NAME = 'Anak Agung Gede Ngurah Dimas Pratama Wirakusuma Dananjaya';

function addBarbers({ admin, branch }) {
  const names = Array.from({ length: BARBER_COUNT }, (_, index) => `${index + 10} ${BARBER_NAME}`);
  return Promise.all(
    names.map((name) => admin.api.post('/staff', { name, branchIds: [branch.id] })),
  );
}

async function arrangeShop() {
  const business = await registerBusiness();
  const { admin, branch } = business;
  await admin.api.patch('/business', { name: BUSINESS_NAME });
  const [barber] = await addBarbers(business);
  const service = await addService(business, { name: SERVICE_NAME, price: 999_999_999 });
  await addService(business, { name: 'Haircut', price: 50_000 });
  const customer = await admin.api.post('/customers', { name: CUSTOMER_NAME });
  await admin.api.post('/queue', {
    branchId: branch.id,
    name: customer.name,
    customerId: customer.id,
    barberId: barber.id,
    serviceIds: [service.id],
  });
  const shop = { branch, cashier: admin, barber };
  await recordSale(shop, { shift: await openShift(shop, 0), service, customerId: customer.id });
  return business;
}

export const EXTREME_CONTENT_SCENARIO = [
  { route: 'Pos', state: 'empty-cart', steps: [signInToNewShop(arrangeShop)] },
  { route: 'QueueTicketForm' },
  { route: 'Queue' },
  {
    route: 'Pos',
    steps: [
      tapLabel('queue:actions.call'),
      tapLabel('queue:actions.start'),
      tapLabel('queue:actions.sendToPos'),
    ],
  },
  { route: 'Cart' },
  { route: 'Payment' },
  { route: 'Receipt', steps: [confirmPayment()] },
  { route: 'Customers' },
  { route: 'CustomerDetail', steps: [tapFirstRow(/Raden/)], tablet: { route: 'Customers' } },
  { route: 'Shift' },
  { route: 'CloseShift', steps: [tapButton('shifts:close.title')] },
  { route: 'Reports' },
  { route: 'Reports', state: 'sales', steps: [tapLabel('reports:views.sales')] },
  { route: 'Reports', state: 'end', steps: [scrollToEnd()] },
  { route: 'Transactions' },
  { route: 'TransactionDetail', steps: [tapFirstRow(/Rp\d/)], tablet: { route: 'Transactions' } },
  { route: 'Services' },
  { route: 'Staff' },
];
