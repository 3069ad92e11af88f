import { useToast } from '../../components';
import { useHeldBillActions } from '../../hooks/heldBills';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns a function that holds the cart, and says whether the bill will survive a restart. */
export function useHoldCart() {
  const { t } = useTranslation('pos');
  const toast = useToast();
  const { holdCart } = useHeldBillActions();

  return async function holdCartWithToast() {
    if (await holdCart()) toast.showSuccess(t('held.done'));
    else toast.showInfo(t('held.notStored'));
  };
}
