import { buildRowKeys } from './rowKeys';

it('gives repeated names different keys', () => {
  expect(new Set(buildRowKeys(['song', 'talk', 'song'])).size).toBe(3);
});

it('keeps the other rows’ keys when a row is removed', () => {
  const [firstKey, , lastKey] = buildRowKeys(['song', 'talk', 'study']);

  expect(buildRowKeys(['song', 'study'])).toEqual([firstKey, lastKey]);
});
