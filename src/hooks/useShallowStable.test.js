import { renderHook } from '@testing-library/react-native';

import { useShallowStable } from './useShallowStable';

function getLastResult(initialProps, ...laterValues) {
  const { result, rerender } = renderHook(useShallowStable, { initialProps });
  laterValues.forEach((value) => rerender(value));
  return result.current;
}

test('keeps an array whose items are unchanged', () => {
  const firstArray = ['a', 'b'];

  expect(getLastResult(firstArray, ['a', 'b'])).toBe(firstArray);
});

test('replaces an array whose order changed', () => {
  expect(getLastResult(['a', 'b'], ['b', 'a'])).toEqual(['b', 'a']);
});

test('keeps a changed Map until it changes again', () => {
  const changedMap = new Map([['a', 2]]);

  expect(getLastResult(new Map([['a', 1]]), changedMap, new Map(changedMap))).toBe(changedMap);
});
