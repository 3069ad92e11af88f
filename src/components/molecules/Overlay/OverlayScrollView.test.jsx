import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { OverlayScrollView } from './OverlayScrollView';

const { scrollTo } = ScrollView.prototype;

/** Focuses an input that ends 248 points beneath the top of the content. */
function renderFocusedInput() {
  render(
    <OverlayScrollView>
      <TextInput accessibilityLabel="Amount" />
    </OverlayScrollView>,
  );
  const target = { measureLayout: (ancestor, onSuccess) => onSuccess(0, 200, 300, 48) };
  fireEvent(screen.getByLabelText('Amount'), 'focus', { target });
}

function resizeViewport(height) {
  fireEvent(screen.getByLabelText('Amount'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => scrollTo.mockClear());

test('scrolls to a focused input that the keyboard pushed out of view', () => {
  renderFocusedInput();

  resizeViewport(180);

  expect(scrollTo).toHaveBeenCalledWith({ y: 104, animated: false });
});

test('does not scroll while the focused input is visible', () => {
  renderFocusedInput();

  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
