import { useTranslation } from '../../../i18n/useTranslation';
import { Notice } from './Notice';

export function OfflineNotice({ message }) {
  const { t } = useTranslation();

  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={message ?? t('needsConnection')} />
  );
}
