import { translateEnum } from '../enums';
import { formatRupiah, formatSignedRupiah } from '../money';
import { joinDetails } from '../text';

function describeTitle({ kind, category, itemNames, method }, t) {
  if (kind === 'sale') {
    return joinDetails([itemNames.join(', '), translateEnum(t, 'common:methods', method)]);
  }
  return joinDetails([
    kind !== 'cash_movement' && translateEnum(t, 'shifts:adjustments.kinds', kind),
    category && translateEnum(t, 'shifts:categories', category),
  ]);
}

function describeEffect(adjustment, t) {
  const { kind, method, cashAmount, cashAfterCount, tipAmount, isLatestCount } = adjustment;
  const translate = (key, amount) => t(`shifts:adjustments.effects.${key}`, { amount });
  if (kind === 'recount') {
    return joinDetails([
      translate(isLatestCount ? 'latestCount' : 'unusedCount'),
      cashAmount !== 0 && translate('changed', formatSignedRupiah(cashAmount)),
    ]);
  }
  if (cashAfterCount > 0) return translate('takenAfterCount', formatRupiah(cashAfterCount));
  if (cashAfterCount < 0) return translate('removedAfterCount', formatRupiah(-cashAfterCount));
  if (cashAmount === 0) return translate('unchanged');
  const hasCashTip = tipAmount > 0 && method === 'cash';
  return translate(hasCashTip ? 'changedWithTip' : 'changed', formatSignedRupiah(cashAmount));
}

/** Returns the texts of an adjustment of any kind. `effect` is what it did to the drawer. */
export function describeAdjustment(adjustment, t) {
  const { countedCash, salesAmount, cashAmount, cashAfterCount, receiptNo, note } = adjustment;
  return {
    title: describeTitle(adjustment, t),
    amount: countedCash ?? [salesAmount, cashAmount, cashAfterCount].find(Boolean) ?? null,
    effect: describeEffect(adjustment, t),
    detail: joinDetails([receiptNo, note]),
  };
}
