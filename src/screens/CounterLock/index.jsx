import { View } from 'react-native';

import { OverlayHost } from '../../components';
import { useIsCounterLocked } from '../../hooks/devices';
import { LockScreen } from './LockScreen';
import { useStyles } from './styles';
import { useIdleLock } from './useIdleLock';

/**
 * Covers `children` while the device is a locked counter. They stay mounted, so the same operator
 * returns to the payment, receipt or form that was open.
 */
export function CounterLock({ children }) {
  const styles = useStyles();
  const isLocked = useIsCounterLocked();
  const recordActivity = useIdleLock();

  function observeTouch() {
    recordActivity();
    return false;
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.app}
      >
        {children}
      </View>
      {isLocked && (
        <View style={styles.cover}>
          <OverlayHost>
            <LockScreen />
          </OverlayHost>
        </View>
      )}
    </>
  );
}
