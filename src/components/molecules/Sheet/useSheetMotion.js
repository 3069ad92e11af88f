import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERLAY_ANIMATION_MS } from '../Overlay/Overlay';

const ENTRANCE_DISTANCE = 400;
const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;

/** Returns the style that slides a sheet in, and a downward drag that moves it and calls `onClose`. */
export function useSheetMotion(onClose) {
  const offsetY = useSharedValue(ENTRANCE_DISTANCE);
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: OVERLAY_ANIMATION_MS }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The sheet returns in either case, because `onClose` may keep it open to ask a question.
      offsetY.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return { dragGesture, motionStyle };
}
