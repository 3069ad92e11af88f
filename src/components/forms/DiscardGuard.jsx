import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../molecules/ConfirmDialog/ConfirmDialog';

/** Asks before a screen with unsaved edits closes. A submit handler may close it without asking. */
export function DiscardGuard({ control, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting && !disabled, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      icon="trash-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
