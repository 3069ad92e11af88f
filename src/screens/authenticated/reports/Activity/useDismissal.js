import { useToast } from '../../../../components';
import { useDismissFlags } from '../../../../hooks/activity';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns a function that dismisses the flags with `ids` and offers Undo, or restores them. */
export function useDismissal() {
  const { t } = useTranslation('activity');
  const toast = useToast();
  const { mutateAsync } = useDismissFlags();

  return async function setDismissed(ids, isDismissed) {
    await mutateAsync({ ids, isDismissed });
    if (!isDismissed) return;
    toast.showUndo(t('dismissed', { count: ids.length }), () =>
      mutateAsync({ ids, isDismissed: false }),
    );
  };
}
