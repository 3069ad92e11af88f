import { renderHook } from '@testing-library/react-native';

import { usePendingAction } from './hooks/usePendingAction';

test('the app’s hooks run compiled, so a render with equal input returns the same value', () => {
  const action = () => {};
  const { result, rerender } = renderHook(() => usePendingAction(action));
  const firstResult = result.current;

  rerender();

  expect(result.current).toBe(firstResult);
});
