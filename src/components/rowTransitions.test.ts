import { renderHook } from '@testing-library/react-native';

import { useRowTransitions } from './rowTransitions';

function getTransitions(initialKeys: string[], ...laterKeys: string[][]) {
  const { result, rerender } = renderHook(useRowTransitions, { initialProps: initialKeys });
  laterKeys.forEach(keys => rerender(keys));
  return result.current;
}

it('has no transition in the first render', () => {
  expect(getTransitions(['a'])).toEqual({ insertedKeys: [], gap: undefined });
});

it('returns the key of a row that was inserted between others', () => {
  expect(getTransitions(['a', 'c'], ['a', 'b', 'c']).insertedKeys).toEqual(['b']);
});

it('ignores many new rows', () => {
  expect(getTransitions(['a'], ['a', 'b', 'c', 'd', 'e']).insertedKeys).toEqual([]);
});

it('ignores a list whose rows were replaced', () => {
  expect(getTransitions(['a'], ['b', 'c']).insertedKeys).toEqual([]);
});

it('leaves a gap at the index of a removed row', () => {
  expect(getTransitions(['a', 'b', 'c'], ['a', 'c']).gap?.index).toBe(1);
});

it('keeps the closing gap through another render', () => {
  expect(getTransitions(['a', 'b', 'c'], ['a', 'c'], ['a', 'c']).gap?.index).toBe(1);
});

it('leaves no gap if a filter removes several rows', () => {
  expect(getTransitions(['a', 'b', 'c'], ['c']).gap).toBeUndefined();
});
