import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog, Icon, Text, Touchable } from '../../../components';
import { useAdapters } from '../../../hooks/runtime';
import { useTranslation } from '../../../i18n/useTranslation';
import { useStyles } from './styles';

/** Says why Print is disabled, and opens a dialog with the remedy. */
export function PrinterHint({ status }) {
  const { t } = useTranslation('printer');
  const styles = useStyles();
  const navigation = useNavigation();
  const { systemSettings } = useAdapters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const dialogsByStatus = {
    unpaired: {
      icon: 'print-outline',
      title: t('unpaired.title'),
      message: t('unpaired.message'),
      confirmLabel: t('unpaired.action'),
      onConfirm: () => navigation.navigate('Printer'),
    },
    permission_denied: {
      icon: 'bluetooth',
      title: t('errors.permission_denied.title'),
      message: t('errors.permission_denied.message'),
      confirmLabel: t('common:openSettings'),
      onConfirm: systemSettings.openAppSettings,
    },
  };
  const dialog = dialogsByStatus[status];

  return (
    <>
      <Touchable
        hitSlop={{ top: 16, bottom: 8 }}
        onPress={() => setIsDialogOpen(true)}
        style={styles.hint}
      >
        <Icon name="information-circle-outline" size={16} color="textSecondary" />
        <Text flex variant="meta">
          {dialog.title}
        </Text>
        <Text variant="meta" weight="bold" color="primary">
          {t('setUp')}
        </Text>
        <Icon name="chevron-forward" size={14} color="primary" />
      </Touchable>
      <ConfirmDialog
        {...dialog}
        visible={isDialogOpen}
        tone="primary"
        cancelLabel={t('notNow')}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
