import { renderHook } from '@testing-library/react-native';

import { useInsertedKeys } from './rowEntrance';

function getInsertedKeys(previousKeys: string[], keys: string[]): string[] {
  const { result, rerender } = renderHook(useInsertedKeys, { initialProps: previousKeys });
  rerender(keys);
  return result.current;
}

it('has no inserted key in the first render', () => {
  expect(renderHook(() => useInsertedKeys(['a'])).result.current).toEqual([]);
});

it('returns the key of a row that was inserted between others', () => {
  expect(getInsertedKeys(['a', 'c'], ['a', 'b', 'c'])).toEqual(['b']);
});

it('ignores many new rows', () => {
  expect(getInsertedKeys(['a'], ['a', 'b', 'c', 'd', 'e'])).toEqual([]);
});

it('ignores a list whose rows were replaced', () => {
  expect(getInsertedKeys(['a'], ['b', 'c'])).toEqual([]);
});
