import { filterByQuery } from './search';

it('ignores accents, case and word order', () => {
  expect(filterByQuery(['Łukasz Żółć', 'Lukas Novák'], 'ZOLC luk', name => name)).toEqual(['Łukasz Żółć']);
});
