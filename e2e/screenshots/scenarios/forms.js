/** Warnings before a consequence, a retry with other values, and Undo. */
import { createShop, openShift } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  waitForLabel,
} from '../steps';

const DISCARD_STEPS = [
  tapButton('common:cancel'),
  tapButton('common:back'),
  tapButton('common:discard.confirm'),
];

async function arrangeShop() {
  const shop = await createShop();
  const { admin } = shop;
  await admin.api.patch('/business', {
    name: 'Pangkas Rambut dan Perawatan Pria Senja Utama Jaya',
  });
  await admin.api.patch(`/staff/${admin.id}`, { branchIds: [shop.branch.id] });
  await openShift(shop);
  await openShift({ ...shop, cashier: admin });
  const payslip = await admin.api.post('/payslips', {
    staffId: shop.barber.id,
    periodFrom: '2025-03-01',
    periodTo: '2025-03-31',
  });
  return { ...shop, payslip };
}

const openPayslip = (app) => openRoute('PayslipDetail', { payslipId: app.shop.payslip.id })(app);

export const FORMS_SCENARIO = [
  {
    route: 'PayslipDetail',
    state: 'earlier-attempt-saved',
    steps: [
      signInToNewShop(arrangeShop),
      tapFirstRow(/^Haircut, /),
      openPayslip,
      tapButton('common:add'),
      fillInput('payroll:adjustment.label', 'Seragam'),
      fillInput('payroll:adjustment.amount', '500000'),
      setNetwork({ isLosingResponses: true }),
      tapButton('common:save'),
      waitForLabel('common:errors.network'),
      setNetwork({ isLosingResponses: false }),
      tapLabel('payroll:adjustment.deduction'),
      fillInput('payroll:adjustment.amount', '50000'),
      tapButton('common:save'),
      waitForLabel('payroll:adjustment.storedAddition', { label: 'Seragam', amount: 'Rp500.000' }),
    ],
  },
  {
    route: 'ServiceForm',
    state: 'duplicate-name',
    steps: [openRoute('ServiceForm'), fillInput('common:name', 'haircut')],
  },
  {
    route: 'StaffForm',
    state: 'duplicate-name',
    steps: [
      fillInput('common:name', ''),
      openRoute('StaffForm'),
      fillInput('common:name', 'Dimas'),
    ],
  },
  {
    route: 'StaffForm',
    state: 'same-person',
    steps: [fillInput('common:email', 'dimas@example.com'), tapButton('staff:form.sendInvitation')],
  },
  {
    route: 'StaffForm',
    state: 'deactivate-with-open-shift',
    steps: [
      ...DISCARD_STEPS,
      openRoute('Staff'),
      tapFirstRow(/Sari/),
      scrollToEnd(),
      tapButton('staff:deactivate.button'),
      waitForLabel('staff:accessLoss.shiftMessage'),
    ],
  },
  {
    route: 'StaffForm',
    state: 'self-demotion',
    steps: [
      openRoute('Staff'),
      tapFirstRow(/Raka/),
      tapLabel('common:roles.barber'),
      tapButton('common:save'),
      waitForLabel('staff:accessLoss.selfTitle'),
    ],
  },
  {
    route: 'Cart',
    state: 'undo',
    isPending: true,
    steps: [
      ...DISCARD_STEPS,
      openRoute('Cart'),
      tapButton('common:quantity.remove', { name: 'Haircut' }),
    ],
  },
  { route: 'Cart', state: 'undone', steps: [tapButton('common:undo')] },
  { route: 'Pos', state: 'long-business-name' },
];
