/** A slow, failing and absent network, denied permissions, and the crash screens. */
import { API_URL } from '../../support/addresses';
import { createShop, openShift } from '../../support/shop';
import {
  configureAdapter,
  confirmPayment,
  fillInput,
  openRoute,
  setNetwork,
  setSessionStatus,
  signInWith,
  tapButton,
  tapFirstRow,
  tapText,
  waitForLabel,
} from '../steps';

const API_REQUESTS = `${API_URL}/**`;
const BRANCH_POSITION = { lat: -6.2607, lng: 106.8137 };
const DISTANT_POSITION = { lat: -6.2562, lng: 106.8137, accuracyM: 10 };

/** Leaves every request but sign-in pending, until `restoreRequests`. */
function holdRequests({ page }) {
  return page.route(API_REQUESTS, async (route) => {
    if (route.request().url().endsWith('/auth/login')) await route.continue();
  });
}

function failRequests({ page }) {
  return page.route(API_REQUESTS, (route) => route.fulfill({ status: 502 }));
}

function restoreRequests({ page }) {
  return page.unrouteAll();
}

async function signInToOpenShop(app) {
  const { admin, branch } = await createShop();
  await admin.api.patch(`/branches/${branch.id}`, BRANCH_POSITION);
  await openShift({ cashier: admin, branch });
  await signInWith(admin)(app);
}

const SLOW_SERVER = [
  { route: 'FirstSync', isPending: true, steps: [holdRequests, signInToOpenShop] },
  { route: 'Pos', steps: [restoreRequests] },
  {
    route: 'Reports',
    state: 'loading',
    isPending: true,
    steps: [holdRequests, openRoute('Reports')],
  },
  { route: 'Transactions', state: 'loading', isPending: true },
  {
    route: 'StaffForm',
    state: 'saving',
    isPending: true,
    steps: [openRoute('StaffForm'), fillInput('name', 'Agus'), tapButton('save')],
  },
  { route: 'Pos', state: 'toast', isPending: true, steps: [restoreRequests] },
  { route: 'Reports', state: 'stale', steps: [failRequests, openRoute('Reports')] },
  { route: 'Payslips', state: 'error' },
];

const PERMISSIONS = [
  {
    route: 'MyAttendance',
    state: 'permission-denied',
    steps: [
      restoreRequests,
      configureAdapter('location', { errorCode: 'permission_denied' }),
      openRoute('MyAttendance'),
      tapButton('attendance:clockIn'),
    ],
  },
  {
    route: 'MyAttendance',
    state: 'too-far',
    steps: [
      configureAdapter('location', { errorCode: null, position: DISTANT_POSITION }),
      tapButton('attendance:clockIn'),
    ],
  },
  {
    route: 'Printer',
    state: 'permission-denied',
    steps: [
      configureAdapter('printer', { errorCode: 'permission_denied' }),
      openRoute('Printer'),
      tapButton('printer:search'),
    ],
  },
  {
    route: 'Printer',
    state: 'permission-granted',
    steps: [
      configureAdapter('printer', { errorCode: null }),
      tapButton('printer:searchAgain'),
      tapText('RPP02N'),
    ],
  },
];

const OFFLINE = [
  {
    route: 'Pos',
    state: 'offline',
    steps: [
      setNetwork({ isOffline: true }),
      openRoute('Pos'),
      tapText('Dimas'),
      tapFirstRow(/^Haircut, /),
    ],
  },
  { route: 'Payment', state: 'offline' },
  { route: 'Receipt', state: 'offline', steps: [confirmPayment()] },
  {
    route: 'Receipt',
    state: 'print-failed',
    steps: [
      configureAdapter('printer', { errorCode: 'connection_failed' }),
      tapButton('receipt:actions.print'),
    ],
  },
  { route: 'Queue', state: 'offline' },
  { route: 'Transactions', state: 'offline' },
  { route: 'AttendanceLog', state: 'offline' },
  { route: 'VoucherForm', state: 'offline' },
  { route: 'SyncStatus', state: 'offline' },
  {
    route: 'SyncStatus',
    state: 'rejected',
    steps: [
      setNetwork({ isOffline: false, isRejectingWrites: true }),
      waitForLabel('sync:status.openReview'),
    ],
  },
  { route: 'Shift', state: 'rejected' },
];

const OUTSIDE_NAVIGATOR = [
  // Receipt throws while rendering when it has no route parameters.
  { state: 'crash', steps: [openRoute('Receipt'), waitForLabel('crash.title')] },
  {
    state: 'outbox-unreadable',
    steps: [
      tapButton('crash.action'),
      setSessionStatus('outboxUnreadable'),
      waitForLabel('outboxUnreadable.title'),
    ],
  },
];

export const FAULT_SCENARIO = [...SLOW_SERVER, ...PERMISSIONS, ...OFFLINE, ...OUTSIDE_NAVIGATOR];
