import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../components';
import { AppScreen } from '../containers/layout/AppScreen';

function WaitingScreen() {
  const { t } = useTranslation();

  return (
    <AppScreen title={t('loading')}>
      <ListSkeleton />
    </AppScreen>
  );
}

/** Shows a skeleton while the screen inside waits for the customers. See `useCustomers`. */
export function ScreenBoundary({ children }) {
  return <Suspense fallback={<WaitingScreen />}>{children}</Suspense>;
}
