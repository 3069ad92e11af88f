import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Sheet } from '../molecules/Sheet/Sheet';
import { DiscardDialog } from './DiscardDialog';

/** A Sheet that asks before it closes with unsaved edits. */
export function FormSheet({ control, onClose, ...sheetProps }) {
  const { isDirty } = useFormState({ control });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
      <DiscardDialog
        visible={isConfirming}
        onConfirm={() => onClose()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
