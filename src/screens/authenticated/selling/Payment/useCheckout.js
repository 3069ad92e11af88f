import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { buildSale } from '../../../../domain/selling/sale';
import { useBusiness } from '../../../../hooks/business';
import { useCartActions, useCartCustomer } from '../../../../hooks/cart';
import { useAdapters } from '../../../../hooks/runtime';
import { useServices } from '../../../../hooks/services';
import { useStaffList } from '../../../../hooks/staff';
import { useOutboxActions } from '../../../../hooks/sync';

/** Saves the sale from the same `cart` and `payment` that the screen rendered. */
export function useCheckout({ cart, payment, shiftId }) {
  const navigation = useNavigation();
  const { crashReporter, haptics } = useAdapters();
  const { recordSale } = useOutboxActions();
  const { clearCart } = useCartActions();
  const customer = useCartCustomer();
  const services = useServices();
  const staffList = useStaffList();
  const { pointsPerAmount } = useBusiness();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState(null);

  // Going back now would allow edits to a cart whose sale is already in the outbox.
  usePreventRemove(isSaving, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
  });

  /** Drops Cart and Payment from the stack, so that Back from Receipt leads to POS. */
  function openReceipt() {
    const [homeRoute] = navigation.getState().routes;
    const receiptRoute = { name: 'Receipt', params: { clientId: cart.clientId } };
    navigation.reset({ index: 1, routes: [homeRoute, receiptRoute] });
  }

  async function confirmSale() {
    Keyboard.dismiss();
    setFailure(null);
    setIsSaving(true);
    try {
      await recordSale(
        buildSale({ cart, payment, shiftId, customer, services, staffList, pointsPerAmount }),
      );
    } catch (error) {
      // API and storage errors have a `code`. Any other error is a defect.
      if (!error.code) crashReporter.captureError(error);
      haptics.signalError();
      setFailure({ cart, error });
      setIsSaving(false);
      return;
    }
    haptics.signalSuccess();
    clearCart();
    openReceipt();
  }

  return { confirmSale, isSaving, error: failure?.cart === cart ? failure.error : null };
}
