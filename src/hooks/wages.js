import { listWageOffers } from '../domain/shifts/wages';
import { useRecordBranch } from './branches';
import { useLocalRecords } from './records';
import { useRuntime } from './runtime';
import { useDates } from './useDates';
import { useStore } from './useStore';

export function useHasDailyPaidStaff(branchId) {
  return useLocalRecords('wageBalances').some((balance) => balance.branchId === branchId);
}

/** Returns the `offers` of `listWageOffers`, and `fetchOffers`, which first syncs if online. */
export function useWageOffers(shift) {
  const { localRecordsStore, outboxStore, syncEngine, syncStore } = useRuntime();
  const branch = useRecordBranch(shift.branchId);
  const { today } = useDates();

  function selectOffers({ wageBalances, services }, { entries }) {
    const records = { balances: wageBalances, entries, services };
    return listWageOffers(records, { shift, branch, today });
  }

  async function fetchOffers() {
    if (syncStore.getState().isOnline) await syncEngine.syncNow();
    return selectOffers(localRecordsStore.getState(), outboxStore.getState());
  }

  return { offers: selectOffers(useStore(localRecordsStore), useStore(outboxStore)), fetchOffers };
}
