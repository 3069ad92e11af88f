import { resolveBarberId } from '../../../../domain/selling/cart';
import { getServicePrice } from '../../../../domain/selling/linePrices';
import { useActiveBranch } from '../../../../hooks/branches';
import { useBarbers } from '../../../../hooks/staff';

/** Returns a function that gives the listed price of `item` with the barber selected in `cart`. */
export function usePriceSelector() {
  const branchId = useActiveBranch()?.id;
  const barbers = useBarbers();
  return (cart, item) =>
    getServicePrice(item, { branchId, barberId: resolveBarberId(cart.barberId, barbers) });
}
