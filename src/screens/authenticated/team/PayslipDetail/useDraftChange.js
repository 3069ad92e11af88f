import { useToast } from '../../../../components';
import { useUpdatePayslip } from '../../../../hooks/payroll';
import { useIsOnline } from '../../../../hooks/sync';

/** Saves a choice on a draft at once. `values` includes the choice while it is being saved. */
export function useDraftChange(draft) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdatePayslip(draft.id);

  return {
    values: isPending ? { ...draft, ...variables } : draft,
    isDisabled: isPending || !isOnline,
    saveChanges: (changes) => mutate(changes, { onError: (error) => toast.showError(error) }),
  };
}
