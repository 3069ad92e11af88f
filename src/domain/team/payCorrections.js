import { translateEnum } from '../enums';
import { sumBy } from '../money';
import { joinDetails } from '../text';

/** Returns the payslip line of a change to a sale or to a payout. */
export function describePayCorrection({ cause, balance, itemName, receiptNo, amount }, t) {
  const subject = itemName ?? translateEnum(t, 'corrections:pay.balances', balance);
  return {
    label: translateEnum(t, 'corrections:pay.causes', cause),
    detail: joinDetails([subject, receiptNo]),
    amount,
  };
}

/** Returns a section like those of `buildPayslipSections`. */
export function buildCorrectionsSection(corrections, t) {
  return {
    title: t('corrections:pay.title'),
    lines: corrections.map((correction) => describePayCorrection(correction, t)),
    total: sumBy(corrections, (correction) => correction.amount),
  };
}
