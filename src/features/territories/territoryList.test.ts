import { getLocale } from '../../i18n';
import { buildTerritory } from '../../testing/territories';
import { buildListItems, orderItems, searchItems, type TerritoryItem } from './territoryList';
import type { Territory } from './types';

function buildItems(...valuesList: Partial<Territory>[]): TerritoryItem[] {
  const territories = Object.fromEntries(
    valuesList.map(buildTerritory).map(territory => [territory.id, territory]),
  );
  return buildListItems(territories, {}, '2027-01-11', getLocale('en'));
}

const listNumbers = (items: TerritoryItem[]) => items.map(item => item.number);

it('sorts numbers by their value', () => {
  const items = buildItems({ number: '10' }, { number: '2' }, { number: '10A' });

  expect(listNumbers(items)).toEqual(['2', '10', '10A']);
});

it('lists a territory that was never worked before the longest unworked', () => {
  const items = buildItems(
    { number: '1', lastWorkedAt: '2026-12-01' },
    { number: '2', lastWorkedAt: '2025-03-01' },
    { number: '3' },
  );

  expect(listNumbers(orderItems(items, 'longestUnworked'))).toEqual(['3', '2', '1']);
});

it('searches without regard to accents', () => {
  const items = buildItems({ number: '1', name: 'Mühlenweg' }, { number: '2', name: 'Hafen' });

  expect(listNumbers(searchItems(items, 'muhlen'))).toEqual(['1']);
});
