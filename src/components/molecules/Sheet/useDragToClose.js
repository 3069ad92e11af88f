import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;

/** Returns a downward pan gesture that calls `onClose`, and the style that follows the finger. */
export function useDragToClose(onClose) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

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

  return { dragGesture, dragStyle };
}
