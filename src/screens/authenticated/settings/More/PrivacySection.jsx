import { Icon, ListRow, SectionCard, useToast } from '../../../../components';
import { usePublicPages } from '../../../../hooks/account';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MenuRow } from '../shared/MenuRow';

export function PrivacySection() {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { openPrivacyPage, openDeletionPage } = usePublicPages();
  const browserIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <SectionCard rows icon="shield-checkmark-outline" title={t('sections.privacy')}>
      <ListRow
        icon="document-lock-outline"
        title={t('pages.privacy')}
        subtitle={t('pages.privacySubtitle')}
        trailing={browserIcon}
        onPress={() => openPrivacyPage().catch(toast.showError)}
      />
      <ListRow
        icon="help-circle-outline"
        tone="info"
        title={t('pages.deletion')}
        subtitle={t('pages.deletionSubtitle')}
        trailing={browserIcon}
        onPress={() => openDeletionPage().catch(toast.showError)}
      />
      <MenuRow routeName="DeleteAccount" />
    </SectionCard>
  );
}
