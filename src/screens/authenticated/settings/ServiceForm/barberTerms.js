import { getBarberTerms } from '../../../../domain/changes';
import { calculateCommission, selectCommissionRate } from '../../../../domain/selling/commission';
import { getCommissionFields } from './formValues';

/** Returns `barberPrices` with `terms` for `staffId`, or without that barber if both are null. */
export function setBarberTerms(barberPrices, staffId, terms) {
  const otherEntries = barberPrices.filter((entry) => entry.staffId !== staffId);
  const isEmpty = terms.price === null && terms.commissionAmount === null;
  return isEmpty ? otherEntries : [...otherEntries, { staffId, ...terms }];
}

/** Returns what `barber` charges and earns for one unit under the form's `values`. */
export function calculateBarberExample(values, barber) {
  const { branchIds } = barber;
  const branchPrice = branchIds.length === 1 ? values.pricesByBranchId[branchIds[0]] : null;
  const price = (getBarberTerms(values, barber.id).price ?? branchPrice ?? values.price) || 0;
  const rate = selectCommissionRate({ ...values, ...getCommissionFields(values) }, barber);
  return { price, commission: calculateCommission(rate, { netAmount: price }) };
}
