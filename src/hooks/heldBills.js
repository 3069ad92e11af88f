import { useActiveBranch } from './branches';
import { useRuntime } from './runtime';
import { useStore } from './useStore';

/** Returns the bills that this device holds for the active branch, oldest first. */
export function useHeldBills() {
  const branchId = useActiveBranch()?.id;
  const heldBills = useStore(useRuntime().cartStore, (state) => state.heldBills);
  return heldBills.filter((bill) => bill.branchId === branchId);
}

export function useHeldBillActions() {
  const { holdCart, resumeBill, removeBills } = useRuntime().cartStore.getState();
  return {
    holdCart,
    resumeBill: (bill) => resumeBill(bill.cart.clientId),
    discardBill: (bill) => removeBills((other) => other === bill),
  };
}
