import type { ComponentType } from 'react';

import { areBoundsIntersecting, type Bounds, type Position } from '../lib/geometry';
import type { ColorName } from '../theme';

/** Google's polygons take no dash pattern on either platform, so the fill and the stroke width supplement the colour. */
export interface PolygonStyle {
  color: ColorName;
  /** From 0 to 1. */
  fillOpacity: number;
  strokeWidth: number;
}

export interface MapPolygon {
  id: string;
  /** Its last position repeats the first. */
  ring: Position[];
  bounds: Bounds;
  style: PolygonStyle;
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
const DEFAULT_FILL_OPACITY = 0.19;

/** Returns the translucent form of a `#RRGGBB` colour, through which the streets stay visible. */
export function getFillColor(color: string, opacity = DEFAULT_FILL_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Limits what a map mounts, since each polygon and label is a native view. */
export function listVisiblePolygons(
  polygons: MapPolygon[],
  viewport: Bounds,
): { polygons: MapPolygon[]; hasLabels: boolean } {
  const visiblePolygons = polygons.filter(polygon => areBoundsIntersecting(polygon.bounds, viewport));
  return { polygons: visiblePolygons, hasLabels: visiblePolygons.length <= MAX_LABEL_COUNT };
}
