import { useRoute } from '@react-navigation/native';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../components';
import { AppScreen } from '../containers/layout/AppScreen';

function WaitingScreen() {
  const { t } = useTranslation();
  // A tab's boundary lies outside the tab's own route, so `AppScreen` takes it for a stacked screen.
  const isTab = useRoute().name === 'Home';

  return (
    <AppScreen title={t('loading')} hideBack={isTab}>
      <ListSkeleton />
    </AppScreen>
  );
}

/** Shows a skeleton while the screen inside waits for the customers. See `useCustomers`. */
export function ScreenBoundary({ children }) {
  return <Suspense fallback={<WaitingScreen />}>{children}</Suspense>;
}
