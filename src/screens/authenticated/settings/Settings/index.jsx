import { SectionCard, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { SetupCard } from '../../../../containers/layout/SetupCard';
import { usePreferences } from '../../../../hooks/preferences';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { MenuRow } from '../shared/MenuRow';
import { SignOutButton } from '../shared/SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const printer = usePreferences((preferences) => preferences.printer);
  const { hasTwoColumns } = useTheme();
  // It follows the shorter section when there are two columns.
  const toolsSection = (
    <SectionCard rows icon="construct-outline" title={t('sections.tools')}>
      <MenuRow routeName="Import" />
      <MenuRow routeName="Printer" subtitle={printer?.name} />
    </SectionCard>
  );

  return (
    <AppScreen fullWidth title={t('common:tabs.Settings')}>
      <SetupCard />
      <TwoColumns
        left={
          <>
            <SectionCard rows icon="business-outline" title={t('sections.business')}>
              <MenuRow routeName="BusinessProfile" />
              <MenuRow routeName="PaymentDetails" />
              <MenuRow routeName="Branches" />
              <MenuRow routeName="BookingSettings" />
              <MenuRow routeName="Staff" />
              <MenuRow routeName="Devices" />
            </SectionCard>
            {hasTwoColumns && toolsSection}
          </>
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
            {!hasTwoColumns && toolsSection}
            <SignOutButton />
          </>
        }
      />
    </AppScreen>
  );
}
