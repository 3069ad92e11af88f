import { Suspense } from 'react';

import { ListSkeleton } from '../components';
import { AppScreen } from '../containers/layout/AppScreen';
import { useTranslation } from '../i18n/useTranslation';

function WaitingScreen() {
  const { t } = useTranslation();

  return (
    <AppScreen title={t('loading')}>
      <ListSkeleton />
    </AppScreen>
  );
}

/** A navigator's `screenLayout`. It shows a skeleton while a screen waits in `useCustomers`. */
export function renderScreenBoundary({ children }) {
  return <Suspense fallback={<WaitingScreen />}>{children}</Suspense>;
}
