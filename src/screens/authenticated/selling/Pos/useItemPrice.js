import { resolveBarberId } from '../../../../domain/selling/cart';
import { getServicePrice } from '../../../../domain/selling/linePrices';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCart } from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';

/** Returns the listed price of `item` with the selected barber. */
export function useItemPrice(item) {
  const branchId = useActiveBranch()?.id;
  const barbers = useBarbers();
  return useCart((cart) =>
    getServicePrice(item, { branchId, barberId: resolveBarberId(cart.barberId, barbers) }),
  );
}
