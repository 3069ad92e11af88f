import { AppContent } from '../App';
import { renderDevice } from './renderDevice';

/** Renders the whole app, and opens `route` (`{name, params}`) if given. See `startDevice`. */
export async function renderApp({ route, ...options } = {}) {
  const device = await renderDevice((runtime) => <AppContent runtime={runtime} />, options);
  if (route) await device.navigate(route.name, route.params);
  return device;
}
