import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { revalidateCart } from '../../../../domain/selling/cartRevalidation';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useRevalidationContext } from './useRevalidationContext';

/**
 * Revalidates the cart only while its screen has focus, so that Payment's amounts stay fixed.
 * It suspends while `useIsCartCustomerLoading` is true.
 */
export function CartRevalidation() {
  const cart = useCart();
  const context = useRevalidationContext();
  const isFocused = useIsFocused();
  const { replaceCart } = useCartActions();

  useLayoutEffect(() => {
    if (isFocused) replaceCart(cart, revalidateCart(cart, context));
  });

  return null;
}
