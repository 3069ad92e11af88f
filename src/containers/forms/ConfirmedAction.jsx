import { useState } from 'react';

import { Button, ConfirmDialog } from '../../components';
import { useIsOnline } from '../../hooks/sync';

/** A button that asks before it runs `onConfirm`, which needs the server. */
export function ConfirmedAction({ label, icon, tone = 'primary', flex, ...dialogProps }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        flex={flex}
        variant={tone === 'danger' ? 'dangerSoft' : 'outline'}
        icon={icon}
        label={label}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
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
