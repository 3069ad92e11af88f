import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';

export function ClearCartDialog({ onConfirm, onClose }) {
  const { t } = useTranslation('pos');

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('cart.clearTitle')}
      message={t('cart.clearMessage')}
      confirmLabel={t('cart.clearConfirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
