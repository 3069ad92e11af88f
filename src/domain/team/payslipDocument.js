import { buildCorrectionsSection } from './payCorrections';
import { formatDate, getBusinessDate } from '../dates';
import { formatNumber, formatRupiah } from '../money';
import {
  createCenteredText,
  createDetail,
  createHeading,
  createRow,
  createSectionTitle,
  joinSections,
} from '../receiptBlocks';
import { buildPayslipSections, formatPayPeriod } from './payslip';

function buildSectionBlocks({ title, lines }) {
  if (lines.length === 0) return [];
  return [
    createSectionTitle(title),
    ...lines.flatMap(({ label, detail, amount }) => [
      createRow(label, formatNumber(amount)),
      detail && createDetail(detail),
    ]),
  ];
}

/**
 * Builds the document of a paid `payslip`. It names no branch, since pay spans all of them.
 * @returns {import('../receiptBlocks').ReceiptDocument}
 */
export function buildPayslipDocument({ payslip, business, branch, t, language }) {
  const { staffName, breakdown, adjustments } = payslip;
  const { earnings, deductions } = buildPayslipSections(breakdown, t);
  const title = t('payroll:payslip.title');
  const paymentDate = getBusinessDate(payslip.paidAt, branch.timeZone);

  const blocks = joinSections([
    [createHeading(business.name), createCenteredText(title)],
    [
      createRow(t('common:name'), staffName),
      createRow(t('payroll:payslip.period'), formatPayPeriod(payslip, language)),
      createRow(t('payroll:payslip.paidOn'), formatDate(paymentDate, language)),
      createRow(t('payroll:payslip.paidBy'), payslip.paidByName),
    ],
    buildSectionBlocks(earnings),
    buildSectionBlocks(deductions),
    buildSectionBlocks(buildCorrectionsSection(payslip.corrections, t)),
    buildSectionBlocks({ title: t('payroll:sections.adjustments'), lines: adjustments }),
    [
      createRow(t('payroll:payslip.netPay'), formatRupiah(breakdown.netPay), { isBold: true }),
      breakdown.carriedForward > 0 &&
        createRow(t('payroll:lines.carriedForward'), formatNumber(-breakdown.carriedForward)),
    ],
  ]);
  return { title, fileName: `${title}-${staffName}-${payslip.periodTo}`, blocks };
}
