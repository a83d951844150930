import type { ComponentType } from 'react';

import { areBoundsIntersecting, type Bounds, type Position } from '../lib/geometry';
import type { ColorName } from '../theme';

export interface MapPolygon {
  id: string;
  /** Its last position repeats the first. */
  ring: Position[];
  bounds: Bounds;
  color: ColorName;
  label: string;
  accessibilityLabel: string;
}

/** A boundary that the user is drawing. */
export interface MapDrawing {
  vertices: Position[];
  color: ColorName;
  selectedIndex: number | undefined;
  getVertexLabel: (index: number) => string;
  onAddVertex: (position: Position) => void;
  onMoveVertex: (index: number, position: Position) => void;
  onSelectVertex: (index: number) => void;
}

export interface MapViewProps {
  polygons: MapPolygon[];
  /** The area to show. The map moves whenever this is a new object. */
  bounds: Bounds;
  /** Where the user is, if known. */
  position?: Position;
  /** A picture that ignores gestures. */
  isStatic?: boolean;
  drawing?: MapDrawing;
  onPressPolygon?: (id: string) => void;
  /** Called if the map cannot be shown: no API key, a refused key, or no tiles. */
  onFailure: () => void;
}

export interface MapAdapters {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /**
   * Asks for permission if necessary; without it, `listener` is never called. Only one subscription can
   * be active. Returns the function that unsubscribes.
   */
  subscribeToPosition: (listener: (position: Position) => void) => () => void;
}

const MAX_LABEL_COUNT = 80;

/** Returns the translucent form of a `#RRGGBB` colour, through which the streets stay visible. */
export function getFillColor(color: string): string {
  return `${color}30`;
}

/** Limits what a map mounts, since each polygon and label is a native view. */
export function listVisiblePolygons(
  polygons: MapPolygon[],
  viewport: Bounds,
): { polygons: MapPolygon[]; hasLabels: boolean } {
  const visiblePolygons = polygons.filter(polygon => areBoundsIntersecting(polygon.bounds, viewport));
  return { polygons: visiblePolygons, hasLabels: visiblePolygons.length <= MAX_LABEL_COUNT };
}
