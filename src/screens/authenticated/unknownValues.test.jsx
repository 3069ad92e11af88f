// A newer server can send enum values that this version of the app does not know.
import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  buildCashMovement,
  buildCustomer,
  buildReview,
  buildService,
  buildStaff,
  buildTransaction,
} from '../../test/builders';
import { buildTicket } from '../../test/queue';
import { renderScreen } from '../../test/renderScreen';
import { buildReport } from '../../test/reports';
import { OPEN_SHIFT } from '../../test/sales';
import { buildShiftDetail } from '../../test/shifts';
import { CustomerDetailScreen } from './customers/CustomerDetail';
import { QueueScreen } from './queue/Queue';
import { ReportsScreen } from './reports/Reports';
import { ReceiptScreen } from './selling/Receipt';
import { TransactionDetailScreen } from './selling/TransactionDetail';
import { TransactionsScreen } from './selling/Transactions';
import { ServicesScreen } from './settings/Services';
import { StockDetailScreen } from './settings/StockDetail';
import { ShiftSummaryScreen } from './shifts/ShiftSummary';
import { ReviewDetailScreen } from './sync/ReviewDetail';
import { ReviewsScreen } from './sync/Reviews';
import { StaffScreen } from './team/Staff';

const VALUE = 'newer_value';
const CUSTOMER = buildCustomer();
const PRODUCT = buildService({ type: 'product', trackStock: true });
const SALE = buildTransaction({ shiftId: OPEN_SHIFT.id, method: VALUE });
const LEDGER_ROW = { id: 'row', reason: VALUE, delta: 2, createdAt: SALE.createdAt };

const buildPage = (...items) => ({ items, nextCursor: null });

function buildReviewOptions(fields) {
  const review = buildReview(fields);
  return { records: { reviews: [review] }, params: { reviewId: review.id } };
}

function buildShiftOptions(fields) {
  const shift = buildShiftDetail({ countedCash: 150_000, ...fields });
  return { params: { shiftId: shift.id }, stubs: { 'GET /shifts/:id': shift } };
}

test.each([
  ['entry type in Reviews', ReviewsScreen, buildReviewOptions({ entryType: VALUE })],
  ['entry type in ReviewDetail', ReviewDetailScreen, buildReviewOptions({ entryType: VALUE })],
  ['review status', ReviewDetailScreen, buildReviewOptions({ status: VALUE })],
  [
    'sale status',
    TransactionsScreen,
    { stubs: { 'GET /transactions': buildPage({ ...SALE, status: VALUE }) } },
  ],
  [
    'payment method in TransactionDetail',
    TransactionDetailScreen,
    { params: { transactionId: SALE.id }, stubs: { 'GET /transactions/:id': SALE } },
  ],
  [
    'payment method in Receipt',
    ReceiptScreen,
    {
      role: 'cashier',
      params: { clientId: SALE.clientId },
      records: { shifts: [OPEN_SHIFT], transactions: [SALE] },
    },
  ],
  [
    'payment method in Reports',
    ReportsScreen,
    {
      params: { view: 'sales' },
      stubs: {
        'GET /reports': buildReport({
          bucketSize: VALUE,
          salesByMethod: [{ method: VALUE, salesTotal: 1_000 }],
        }),
      },
    },
  ],
  ['shift status', ShiftSummaryScreen, buildShiftOptions({ status: VALUE })],
  [
    'cash category',
    ShiftSummaryScreen,
    buildShiftOptions({ cashMovements: [buildCashMovement({ category: VALUE })] }),
  ],
  [
    'adjustment kind',
    ShiftSummaryScreen,
    buildShiftOptions({ adjustments: [{ id: 'adjustment', kind: VALUE, salesAmount: 0 }] }),
  ],
  [
    'stock reason',
    StockDetailScreen,
    {
      params: { serviceId: PRODUCT.id },
      records: { services: [PRODUCT] },
      stubs: { 'GET /stock-movements': buildPage(LEDGER_ROW) },
    },
  ],
  [
    'points reason',
    CustomerDetailScreen,
    {
      params: { customerId: CUSTOMER.id },
      records: { customers: [CUSTOMER] },
      stubs: { 'GET /customers/:id/points-ledger': buildPage(LEDGER_ROW) },
    },
  ],
  ['ticket status', QueueScreen, { records: { queue: [buildTicket({ status: VALUE })] } }],
  ['service type', ServicesScreen, { records: { services: [buildService({ type: VALUE })] } }],
  ['role', StaffScreen, { records: { staff: [ADMIN, buildStaff({ role: VALUE })] } }],
  [
    'invitation status',
    StaffScreen,
    { records: { staff: [ADMIN, buildStaff({ invitationStatus: VALUE })] } },
  ],
])('shows an unknown %s as Other', async (_, component, options) => {
  await renderScreen(component, options);

  expect(await screen.findAllByText(/^Other\b/)).not.toHaveLength(0);
  expect(screen.queryByText(new RegExp(VALUE))).toBeNull();
});
