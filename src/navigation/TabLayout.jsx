import { useIsFocused, useNavigationState } from '@react-navigation/native';

import { IsPausedContext, StoreCopiesContext, useStoreCopies } from '../hooks/useStore';
import { ScreenBoundary } from './ScreenBoundary';

/**
 * Pauses a tab while another is selected. Beneath a stacked screen it runs on, since a swipe back
 * uncovers it. On React 19.2, `freezeOnBlur` can leave React retrying the frozen tabs without end,
 * and `Activity` does not reread a store that changed while it was hidden.
 */
export function TabLayout({ routeKey, children }) {
  const isSelected = useNavigationState(({ index, routes }) => routes[index].key === routeKey);
  // `isSelected` misses a switch by the `screen` param of the parent route, which focus reports.
  const isFocused = useIsFocused();
  const { copies, isPaused } = useStoreCopies({ isHidden: !isSelected && !isFocused });

  return (
    <StoreCopiesContext value={copies}>
      <IsPausedContext value={isPaused}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </IsPausedContext>
    </StoreCopiesContext>
  );
}
