import { act, renderHook } from '@testing-library/react-native';

import { RuntimeProvider } from '../runtime/RuntimeContext';

/** Returns every value that `useHook` has returned so far, the latest one last. */
export async function recordHookValues({ runtime }, useHook) {
  const values = [];
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  renderHook(() => values.push(useHook()), { wrapper });
  await act(async () => {});
  return values;
}
