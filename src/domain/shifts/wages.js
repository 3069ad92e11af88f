import { addDaysToDate, countDays, getBusinessDate } from '../dates';
import { sumBy } from '../money';

/** @typedef {import('../../api/schema').components['schemas']['WageBalanceRead']} WageBalance */

const EARNING_PAYOUT_CATEGORIES = ['wage_payout', 'tip_payout'];
const EMPTY_DAY = {
  serviceCount: 0,
  tips: 0,
  unpaidAmount: 0,
  commission: 0,
  paidTopUp: 0,
  lastClockIn: null,
  paysTopUp: false,
  isClockedOut: false,
};

export function calculateTopUp(dailyMinimum, commission) {
  return dailyMinimum === 0 ? 0 : Math.max(dailyMinimum - commission, 0);
}

/** Returns one person's balances from `firstDate` to `today`. Those after the last pull are empty. */
function listDays(balances, { firstDate, today }) {
  const pulledDays = [...balances].sort((first, second) =>
    first.businessDate.localeCompare(second.businessDate),
  );
  const latest = pulledDays.at(-1);
  const laterDays = Array.from(
    { length: countDays(latest.businessDate, today) - 1 },
    (_, index) => ({
      ...latest,
      ...EMPTY_DAY,
      businessDate: addDaysToDate(latest.businessDate, index + 1),
    }),
  );
  return [...pulledDays, ...laterDays].filter((day) => day.businessDate >= firstDate);
}

function addSales(day, { sales, services }) {
  const daySales = sales.filter((sale) => sale.businessDate === day.businessDate);
  const lines = daySales
    .flatMap((sale) => sale.lines)
    .filter((line) => line.barberId === day.staffId);
  const isService = (line) => services.find(({ id }) => id === line.serviceId)?.type === 'service';
  const commission = sumBy(lines, (line) => line.commissionAmount ?? 0);
  const tips = sumBy(daySales, (sale) => (sale.tipBarberId === day.staffId ? sale.tipAmount : 0));
  return {
    ...day,
    serviceCount: day.serviceCount + sumBy(lines.filter(isService), (line) => line.qty),
    tips: day.tips + tips,
    commission: day.commission + commission,
    unpaidAmount: day.unpaidAmount + commission + tips,
  };
}

function subtractPayouts(day, { movements, timeZone }) {
  const payouts = movements.filter(
    ({ category, staffId, wageDate, createdAt }) =>
      EARNING_PAYOUT_CATEGORIES.includes(category) &&
      staffId === day.staffId &&
      (wageDate ?? getBusinessDate(createdAt, timeZone)) === day.businessDate,
  );
  return { ...day, unpaidAmount: day.unpaidAmount - sumBy(payouts, (payout) => payout.amount) };
}

function applyAttendance(day, { staffId, businessDate, branchId, clockIn, clockOut }) {
  const isOfDay = staffId === day.staffId && businessDate === day.businessDate;
  const isLatest = day.lastClockIn === null || Date.parse(clockIn) >= Date.parse(day.lastClockIn);
  if (!isOfDay || !isLatest) return day;
  const paysTopUp = branchId === day.branchId;
  return { ...day, lastClockIn: clockIn, paysTopUp, isClockedOut: Boolean(clockOut) };
}

/** The top-up can shrink while the barber works, so until then it is paid only on request. */
function buildDayOffer(day, today) {
  const topUp = calculateTopUp(day.dailyMinimum, day.commission) - day.paidTopUp;
  const finalAmount = Math.max(day.unpaidAmount + (day.paysTopUp ? topUp : 0), 0);
  const earnedAmount = Math.min(Math.max(day.unpaidAmount, 0), finalAmount);
  const hasEnded = day.isClockedOut || day.businessDate < today;
  return {
    ...day,
    amount: hasEnded ? finalAmount : earnedAmount,
    includedTopUp: hasEnded ? finalAmount - earnedAmount : 0,
    optionalTopUp: hasEnded ? 0 : finalAmount - earnedAmount,
  };
}

/**
 * Returns what the drawer of `shift` owes each daily-paid person for the shift's dates: the pulled
 * `balances`, plus the outbox `entries` that they do not include yet.
 * @param {{balances: WageBalance[]}} records
 */
export function listWageOffers({ balances, entries, services }, { shift, branch, today }) {
  const branchBalances = balances.filter(({ branchId }) => branchId === branch.id);
  const includedIds = new Set(branchBalances.flatMap((balance) => balance.entryIds));
  const newEntries = entries.filter(
    ({ id, branchId }) => branchId === branch.id && !includedIds.has(id),
  );
  const listRecords = (isMatch) => newEntries.filter(isMatch).map((entry) => entry.record);
  // A rejected sale or clock-in has earned nothing yet, whereas the cash of a rejected payout has left.
  const sales = listRecords(({ type, status }) => type === 'sale' && status !== 'failed');
  const attendance = listRecords(
    ({ type, status }) => type === 'attendance' && status !== 'failed',
  );
  const movements = listRecords(({ type }) => type === 'cash_movement');

  return [...new Set(branchBalances.map((balance) => balance.staffId))].map((staffId) => {
    const ownBalances = branchBalances.filter((balance) => balance.staffId === staffId);
    const days = listDays(ownBalances, { firstDate: shift.businessDate, today })
      .map((day) => addSales(day, { sales, services }))
      .map((day) => subtractPayouts(day, { movements, timeZone: branch.timeZone }))
      .map((day) => buildDayOffer(attendance.reduce(applyAttendance, day), today));
    const sumField = (name) => sumBy(days, (day) => day[name]);
    return {
      staffId,
      days,
      serviceCount: sumField('serviceCount'),
      tips: sumField('tips'),
      amount: sumField('amount'),
      includedTopUp: sumField('includedTopUp'),
      optionalTopUp: sumField('optionalTopUp'),
    };
  });
}

/** Returns `{staffId, wageDate, amount}` per date to pay. `maxAmount` goes to the oldest first. */
export function listWagePayouts({ staffId, days }, { isSkipped, addsTopUp, maxAmount } = {}) {
  let remainingAmount = isSkipped ? 0 : (maxAmount ?? Infinity);
  const payouts = days.map((day) => {
    const amount = Math.min(day.amount + (addsTopUp ? day.optionalTopUp : 0), remainingAmount);
    remainingAmount -= amount;
    return { staffId, wageDate: day.businessDate, amount };
  });
  return payouts.filter((payout) => payout.amount > 0);
}

export function sumWagePayouts(offer, choice) {
  return sumBy(listWagePayouts(offer, choice), (payout) => payout.amount);
}
