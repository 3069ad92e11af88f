import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme';
import { acceptTap } from '../../atoms/Touchable/tapFilter';
import { Portal } from './OverlayHost';
import { useStyles } from './styles';

export const OVERLAY_ANIMATION_MS = 200;

function Backdrop({ position, onClose, children }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Android calls the newest listener first, so one subscription per overlay closes the top one.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function handleBackdropPress(event) {
    if (acceptTap(event)) onClose();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      onAccessibilityEscape={onClose}
      style={styles.backdrop}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that a sheet keeps for the home indicator.
        keyboardVerticalOffset={position === 'bottom' ? -insets.bottom : 0}
        style={[styles.content, styles[position], { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={handleBackdropPress} style={styles.layer} />
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Shows `children` above the app and the keyboard while the screen that renders it has focus. */
export function Overlay({ position, onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsFocused();

  // A layout effect runs before the portal mounts, so an `autoFocus` input keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Backdrop position={position} onClose={onClose}>
            {children}
          </Backdrop>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
