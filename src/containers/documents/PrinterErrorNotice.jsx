import { Notice } from '../../components';
import { useAdapters } from '../../hooks/runtime';
import { useTranslation } from '../../i18n/useTranslation';

/** Explains the printer adapter's `errorCode`, with the action that resolves it. */
export function PrinterErrorNotice({ errorCode, onRetry, onOpenSettings }) {
  const { t } = useTranslation('printer');
  const { systemSettings } = useAdapters();

  function openSettings() {
    systemSettings.openAppSettings();
    onOpenSettings?.();
  }

  const action =
    errorCode === 'permission_denied'
      ? { label: t('common:openSettings'), onPress: openSettings }
      : { label: t('common:retry'), onPress: onRetry };

  return (
    <Notice
      tone="danger"
      title={t(`errors.${errorCode}.title`)}
      message={t(`errors.${errorCode}.message`)}
      action={action}
    />
  );
}
