import { formatDate } from '../dates';
import { formatRupiah } from '../money';
import { joinDetails } from '../text';

export const RATE_NAMES = ['monthlyBasePay', 'dailyAllowance', 'dailyMinimum'];

/** The `effectiveFrom` of rates that apply to all dates. */
const EARLIEST_DATE = '1970-01-01';

export function hasDatedRates(rateHistory) {
  return rateHistory.some(({ effectiveFrom }) => effectiveFrom !== EARLIEST_DATE);
}

export function describeEffectiveDate({ effectiveFrom }, t, language) {
  if (effectiveFrom === EARLIEST_DATE) return t('payroll:rates.fromStart');
  return formatDate(effectiveFrom, language);
}

export function describeRates(rates, t) {
  const details = RATE_NAMES.filter((name) => rates[name] > 0).map((name) =>
    t(`payroll:rates.summaries.${name}`, { amount: formatRupiah(rates[name]) }),
  );
  return joinDetails(details) || t('payroll:rates.summaries.none');
}

/** Returns an empty string if every setting has its default. */
export function describePaySettings(settings, t, language) {
  const { isPaidDaily, advanceInstalment, employedFrom, employedTo } = settings;
  const describeDate = (name, date) =>
    date && t(`payroll:settings.summaries.${name}`, { date: formatDate(date, language) });
  return joinDetails([
    isPaidDaily && t('payroll:settings.isPaidDaily'),
    advanceInstalment &&
      t('payroll:settings.summaries.advanceInstalment', {
        amount: formatRupiah(advanceInstalment),
      }),
    describeDate('employedFrom', employedFrom),
    describeDate('employedTo', employedTo),
  ]);
}
