import { useTranslation } from 'react-i18next';

import { SectionCard, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { SetupCard } from '../../../../containers/layout/SetupCard';
import { usePreferences } from '../../../../hooks/preferences';
import { MenuRow } from '../shared/MenuRow';
import { SignOutButton } from '../shared/SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const printer = usePreferences((preferences) => preferences.printer);

  return (
    <AppScreen fullWidth title={t('common:tabs.Settings')}>
      <SetupCard />
      <TwoColumns
        left={
          <SectionCard rows icon="business-outline" title={t('sections.business')}>
            <MenuRow routeName="BusinessProfile" />
            <MenuRow routeName="Branches" />
            <MenuRow routeName="BookingSettings" />
            <MenuRow routeName="Staff" />
            <MenuRow routeName="Devices" />
          </SectionCard>
        }
        right={
          <>
            <SectionCard rows icon="pricetags-outline" title={t('sections.selling')}>
              <MenuRow routeName="Services" />
              <MenuRow routeName="Stock" />
              <MenuRow routeName="Vouchers" />
              <MenuRow routeName="Loyalty" />
              <MenuRow routeName="CustomerPage" />
              <MenuRow routeName="FlagLimits" />
            </SectionCard>
            <SectionCard rows icon="construct-outline" title={t('sections.tools')}>
              <MenuRow routeName="Import" />
              <MenuRow routeName="Printer" subtitle={printer?.name} />
            </SectionCard>
            <SignOutButton />
          </>
        }
      />
    </AppScreen>
  );
}
