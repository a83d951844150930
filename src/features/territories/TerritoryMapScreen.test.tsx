import { screen } from '@testing-library/react-native';

import { getCenter, type Position } from '../../lib/geometry';
import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { getMapProps } from '../../testing/territories';

it('summarizes a tapped territory', async () => {
  await renderScreen('TerritoryMap', {});

  await pressControl('img', 'Territory 14: Overdue');

  expect(screen.getByRole('button', { name: /^14, Mill Lane/ })).toBeOnTheScreen();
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
