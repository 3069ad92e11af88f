import { useToast } from '../../../../components';
import { useOutboxActions } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';

const TEXT_PREFIXES = { open_shift: 'open', close_shift: 'close' };

/** Returns a function that tells the user what became of a shift's queued opening or close. */
export function useShiftEntryToast(entryType) {
  const { t } = useTranslation('shifts');
  const toast = useToast();
  const { waitForShiftEntry } = useOutboxActions();
  const prefix = TEXT_PREFIXES[entryType];

  return async function showOutcome(shiftId) {
    const { status, error } = await waitForShiftEntry(entryType, shiftId);
    if (status === 'synced') toast.showSuccess(t(`${prefix}.done`));
    else if (status === 'pending') toast.showInfo(t(`${prefix}.queued`));
    else toast.showError(t(`${prefix}.rejected`, { reason: error.message }));
  };
}
