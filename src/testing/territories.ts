import { screen } from '@testing-library/react-native';

import type { Territory } from '../features/territories/types';
import type { Position } from '../lib/geometry';
import type { MapViewProps } from '../platform/maps';
import type { Tables } from '../sync/tables';

export function buildTerritory(values: Partial<Territory> = {}): Territory {
  const number = values.number ?? '14';
  const assignment = { assigneeId: null, assignedAt: null, dueAt: null, lastWorkedAt: null };
  return { id: `territory-${number}`, number, name: 'Mill Lane', ...assignment, ...values };
}

/** Returns the vertices of a rectangle in Berlin. One unit is 0.01 degrees. */
export function buildRectangle(west = 0, width = 1): Position[] {
  const [left, right] = [13 + west / 100, 13 + (west + width) / 100];
  return [
    [left, 52],
    [right, 52],
    [right, 52.01],
    [left, 52.01],
  ];
}

export function findTerritory(tables: Tables, number: string): Territory {
  return Object.values(tables.territories).find(territory => territory.number === number)!;
}

export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props as MapViewProps;
}
