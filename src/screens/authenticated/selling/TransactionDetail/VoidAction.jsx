import { useTranslation } from 'react-i18next';

import { Notice, OfflineNotice, Skeleton, useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { formatRupiah } from '../../../../domain/money';
import { getVoidCashRule } from '../../../../domain/selling/transactions';
import { calculateDrawerCash } from '../../../../domain/shifts/shiftSummary';
import { useShift } from '../../../../hooks/shifts';
import { useIsOnline } from '../../../../hooks/sync';
import { useVoidTransaction } from '../../../../hooks/transactions';
import { getErrorMessage } from '../../../../i18n/errorMessages';

function CashRuleNotice({ sale }) {
  const { t } = useTranslation('transactions');
  const { data: shift, error, isFetchedAfterMount, refetch } = useShift(sale.shiftId);

  // A cached shift may have closed since, which changes the rule.
  if (!isFetchedAfterMount || !(shift || error)) return <Skeleton height={76} />;
  if (error) {
    const retryAction = { label: t('common:retry'), onPress: refetch };
    return <Notice tone="warning" message={getErrorMessage(error, t)} action={retryAction} />;
  }
  const amount = formatRupiah(calculateDrawerCash(sale));
  return (
    <Notice
      icon="wallet-outline"
      message={t(`void.cashRules.${getVoidCashRule(sale, shift)}`, { amount })}
    />
  );
}

export function VoidAction({ sale }) {
  const { t } = useTranslation('transactions');
  const toast = useToast();
  const isOnline = useIsOnline();
  const voidTransaction = useVoidTransaction(sale.id);

  async function confirmVoid(reason) {
    await voidTransaction.mutateAsync({ reason });
    toast.showSuccess(t('void.done'));
  }

  return (
    <>
      {!isOnline && <OfflineNotice message={t('void.offline')} />}
      <ConfirmedAction
        tone="danger"
        icon="ban-outline"
        label={t('void.action')}
        title={t('void.title', { number: sale.receiptNo })}
        message={t('void.message')}
        reasonLabel={t('common:reason')}
        cancelLabel={t('void.keep')}
        onConfirm={confirmVoid}
      >
        <CashRuleNotice sale={sale} />
      </ConfirmedAction>
    </>
  );
}
