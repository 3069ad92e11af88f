import { Badge, SectionCard } from '../../../../components';
import { usePreferences } from '../../../../hooks/preferences';
import { useOutboxEntries } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MenuRow } from '../shared/MenuRow';
import { PreferenceRow } from './PreferenceRow';

export function DeviceSection({ canSell }) {
  const { t } = useTranslation('account');
  const { printer, language, setLanguage, appearance, setAppearance } = usePreferences();
  const unsentCount = useOutboxEntries().length;
  const systemOption = {
    value: 'system',
    label: t('followDevice'),
    icon: 'phone-portrait-outline',
  };

  return (
    <SectionCard rows icon="phone-portrait-outline" title={t('sections.device')}>
      {canSell && <MenuRow routeName="Printer" subtitle={printer?.name} />}
      {canSell && (
        <MenuRow
          routeName="SyncStatus"
          trailing={unsentCount > 0 && <Badge count={unsentCount} tone="warning" />}
        />
      )}
      <PreferenceRow
        icon="language-outline"
        tone="success"
        title={t('language.title')}
        options={[
          systemOption,
          { value: 'id', label: t('language.id'), icon: 'language-outline' },
          { value: 'en', label: t('language.en'), icon: 'globe-outline' },
        ]}
        value={language}
        onChange={setLanguage}
      />
      <PreferenceRow
        icon="contrast-outline"
        title={t('appearance.title')}
        options={[
          systemOption,
          { value: 'light', label: t('appearance.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('appearance.dark'), icon: 'moon-outline' },
        ]}
        value={appearance}
        onChange={setAppearance}
      />
    </SectionCard>
  );
}
