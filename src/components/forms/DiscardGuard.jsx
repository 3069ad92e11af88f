import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardDialog } from './DiscardDialog';

/** Asks before a screen with unsaved edits closes. A submit handler may close it without asking. */
export function DiscardGuard({ control, disabled }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting && !disabled, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
