import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function OfflineNotice({ message }) {
  const { t } = useTranslation();

  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={message ?? t('needsConnection')} />
  );
}
