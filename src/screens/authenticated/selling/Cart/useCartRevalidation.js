import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { revalidateCart } from '../../../../domain/selling/cartRevalidation';
import { useCart, useCartActions, useCartCustomer, useCatalog } from '../../../../hooks/cart';
import { useLocalRecords } from '../../../../hooks/records';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';

/** Returns the `context` argument of the functions in `domain/selling/cartRevalidation`. */
export function useRevalidationContext() {
  return {
    ...useCatalog(),
    customer: useCartCustomer(),
    tickets: useLocalRecords('queue'),
    businessDate: useDates().today,
    isOnline: useIsOnline(),
  };
}

/** Revalidates the cart only while its screen has focus, so that Payment's amounts stay fixed. */
export function useCartRevalidation() {
  const cart = useCart();
  const context = useRevalidationContext();
  const isFocused = useIsFocused();
  const { replaceCart } = useCartActions();

  useLayoutEffect(() => {
    if (isFocused) replaceCart(cart, revalidateCart(cart, context));
  });
}
