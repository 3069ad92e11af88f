import { useState } from 'react';

import { Button, ConfirmDialog, useToast } from '../../components';
import { useIsOnline } from '../../hooks/sync';

/**
 * A button that asks before it runs `onConfirm`, which needs the server. `onPrepare` loads what the
 * dialog must show, and the dialog opens only after it has succeeded.
 */
export function ConfirmedAction({
  label,
  icon,
  tone = 'primary',
  flex,
  onPrepare,
  ...dialogProps
}) {
  const isOnline = useIsOnline();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function openDialog() {
    try {
      if (onPrepare) await onPrepare();
      setIsConfirming(true);
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      <Button
        flex={flex}
        variant={tone === 'danger' ? 'dangerSoft' : 'outline'}
        icon={icon}
        label={label}
        disabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        visible={isConfirming}
        icon={icon}
        tone={tone}
        confirmLabel={label}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
