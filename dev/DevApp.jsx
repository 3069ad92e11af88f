import { useEffect, useState } from 'react';

import { AppContent } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { createDevEnvironment } from './createDevEnvironment';
import { NavigationHandle } from './NavigationHandle';
import { DevPanel } from './panel/DevPanel';

export function DevApp() {
  const [environment, setEnvironment] = useState(() => createDevEnvironment('real'));
  const { serverType, runtime, navigationRef } = environment;

  // Playwright drives the stand-ins through this global.
  useEffect(() => {
    globalThis.klimisDev = environment;
  }, [environment]);

  function selectServer(selectedType) {
    if (selectedType !== serverType) setEnvironment(createDevEnvironment(selectedType));
  }

  return (
    <>
      <AppProviders key={serverType} runtime={runtime}>
        <AppContent runtime={runtime} />
        <NavigationHandle ref={navigationRef} />
      </AppProviders>
      {!navigator.webdriver && <DevPanel environment={environment} onSelectServer={selectServer} />}
    </>
  );
}
