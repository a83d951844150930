import { screen } from '@testing-library/react-native';

import { getCenter, type Position } from '../../lib/geometry';
import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { getMapProps } from '../../testing/territories';
import { POLYGON_STYLES } from './mapPolygons';

it('summarizes a tapped territory', async () => {
  await renderScreen('TerritoryMap', {});

  await pressControl('img', 'Territory 14: Overdue');

  expect(screen.getByRole('button', { name: /^14, Mill Lane/ })).toBeOnTheScreen();
});

it('highlights a tapped territory', async () => {
  await renderScreen('TerritoryMap', {});

  await pressControl('img', 'Territory 14: Overdue');

  const highlighted = getMapProps().polygons.filter(({ style }) => style === POLYGON_STYLES.selected);
  expect(highlighted).toMatchObject([{ accessibilityLabel: 'Territory 14: Overdue' }]);
});

it('draws the three statuses differently apart from their colour', async () => {
  await renderScreen('TerritoryMap', {});

  const shapes = getMapProps().polygons.map(({ style }) => `${style.fillOpacity} ${style.strokeWidth}`);

  expect(new Set(shapes).size).toBe(3);
});

it('has no position without location permission', async () => {
  await renderScreen('TerritoryMap', {});

  expect(getMapProps().position).toBeUndefined();
});

it('moves to the position of the phone', async () => {
  function subscribeToPosition(listener: (position: Position) => void) {
    listener([12, 52]);
    return jest.fn();
  }
  await renderScreen('TerritoryMap', {}, { platform: { subscribeToPosition } });

  await pressButton('Show my position');

  expect(getCenter(getMapProps().bounds)).toEqual([12, 52]);
});
