import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

/** The space kept beneath the focused input, for its hint or error. */
const FOCUSED_INPUT_MARGIN = 36;

/**
 * The scrolling body of a sheet or dialog. The keyboard shrinks it after an input has gained focus,
 * so it scrolls that input back into view. KeyboardAwareScrollView would avoid the keyboard twice.
 */
export function OverlayScrollView({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);

  function handleFocus(event) {
    focusedInputRef.current = event.target;
  }

  function handleBlur() {
    focusedInputRef.current = null;
  }

  function revealFocusedInput({ nativeEvent: { layout } }) {
    focusedInputRef.current?.measureLayout?.(contentRef.current, (left, top, width, height) => {
      const hiddenHeight = top + height + FOCUSED_INPUT_MARGIN - layout.height;
      if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} onFocus={handleFocus} onBlur={handleBlur} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
