import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { App } from './src/App';
import { createRuntime } from './src/runtime/createRuntime';

SplashScreen.preventAutoHideAsync();

const adapters = createDeviceAdapters({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
const runtime = createRuntime(adapters);

registerRootComponent(() => <App runtime={runtime} />);
