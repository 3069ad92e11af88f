import { useTranslation } from '../../i18n/useTranslation';
import { ConfirmDialog } from '../molecules/ConfirmDialog/ConfirmDialog';

export function DiscardDialog(dialogProps) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      {...dialogProps}
    />
  );
}
