import { Button, Row, useToast } from '../../../components';
import { usePublicPages } from '../../../hooks/account';
import { useTranslation } from '../../../i18n/useTranslation';

export function PolicyLinks() {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { openPrivacyPage, openDeletionPage } = usePublicPages();

  return (
    <Row wrap justify="center">
      <Button
        variant="text"
        size="small"
        label={t('pages.privacy')}
        onPress={() => openPrivacyPage().catch(toast.showError)}
      />
      <Button
        variant="text"
        size="small"
        label={t('pages.deletion')}
        onPress={() => openDeletionPage().catch(toast.showError)}
      />
    </Row>
  );
}
