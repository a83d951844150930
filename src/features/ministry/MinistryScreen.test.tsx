import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { getMapProps } from '../../testing/territories';

const TERRITORIES_TAB = { tab: 'territories' } as const;

describe('for an elder', () => {
  it('switches from shifts to the map of every territory', async () => {
    await renderScreen('Ministry');

    await pressControl('tab', 'Territories');

    expect(getMapProps().polygons).toHaveLength(48);
  });

  it('shows only overdue territories when it is opened with that filter', async () => {
    await renderScreen('Ministry', { ...TERRITORIES_TAB, filter: 'overdue' });

    expect(getMapProps().polygons.map(({ label, style }) => [label, style.color])).toEqual([
      ['⚠︎14', 'primaryText'],
      ['⚠︎52', 'primaryText'],
    ]);
  });

  it('narrows the list to a search', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB);

    await typeInto('Number, name or person', 'lakeside');

    expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(1);
  });

  it('opens a territory from the map', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB);

    await pressControl('img', 'Territory 14: Overdue');

    expect(screen.getByRole('heading', { name: 'Mill Lane' })).toBeOnTheScreen();
  });

  it('shows the plain list when the map fails', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB);

    act(() => getMapProps().onFailure());

    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByRole('button', { name: /^14, Mill Lane/ })).toBeOnTheScreen();
  });

  it('offers an import while there is no territory', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB, { arrange: tables => void (tables.territories = {}) });

    await pressButton('Import territories');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('offers no add button without the right', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB, {
      arrange: (tables, viewerId) => Object.assign(tables.profiles[viewerId], { role: 'elder', rights: [] }),
    });

    expect(screen.queryByRole('button', { name: 'Add territory' })).toBeNull();
  });
});

describe('for a publisher', () => {
  it('shows only their own territory', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB, { viewer: 'publisher' });

    expect(getMapProps().polygons.map(polygon => polygon.label)).toEqual(['44']);
  });

  it('draws the outline when the map fails', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB, { viewer: 'publisher' });

    act(() => getMapProps().onFailure());

    expect(screen.getByTestId('territory-outline')).toBeOnTheScreen();
  });

  it('is empty after they return their territory', async () => {
    await renderScreen('Ministry', TERRITORIES_TAB, { viewer: 'publisher' });

    await pressButton('Return');
    await pressButton('Return territory');

    expect(screen.getByRole('heading', { name: 'You have no territory' })).toBeOnTheScreen();
  });
});
