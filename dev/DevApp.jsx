import { useEffect, useState } from 'react';

import { App } from '../src/App';
import { createDevEnvironment } from './createDevEnvironment';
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
      <App key={serverType} runtime={runtime} navigationRef={navigationRef} />
      {!navigator.webdriver && <DevPanel environment={environment} onSelectServer={selectServer} />}
    </>
  );
}
