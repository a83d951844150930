import { type DOMAttributes, type PointerEvent, useEffect, useRef, useState } from 'react';

import {
  type Bounds,
  createProjection,
  type Position,
  type Projection,
  scaleBounds,
  type Size,
} from '../../../src/lib/geometry';
import type { MapViewProps } from '../../../src/platform/maps';

const TAP_TOLERANCE = 4;

interface Gesture {
  startPoint: number[];
  startViewport: Bounds;
  /** The `data-polygon-id` or `data-vertex-index` of the pressed element. */
  target: DOMStringMap;
  isDrag: boolean;
}

interface MapGestures {
  projection: Projection;
  /** The drawing's vertices, with the one being dragged at the pointer. */
  vertices: Position[];
  handlers: DOMAttributes<SVGSVGElement>;
}

function getPoint(event: PointerEvent): number[] {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return [event.clientX - left, event.clientY - top];
}

/** Tapping, dragging a vertex, panning, and zooming with Shift and the wheel. */
export function useMapGestures({ bounds, drawing, onPressPolygon }: MapViewProps, size: Size): MapGestures {
  const [viewport, setViewport] = useState(bounds);
  const [draggedVertex, setDraggedVertex] = useState<{ index: number; position: Position }>();
  const gestureRef = useRef<Gesture>(undefined);
  const projection = createProjection(viewport, size);
  useEffect(() => setViewport(bounds), [bounds]);

  function startGesture(event: PointerEvent<SVGSVGElement>): void {
    const target = { ...(event.target as SVGElement).dataset };
    gestureRef.current = { startPoint: getPoint(event), startViewport: viewport, target, isDrag: false };
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  function continueGesture(event: PointerEvent): void {
    const gesture = gestureRef.current;
    const point = getPoint(event);
    if (!gesture) {
      return;
    }
    gesture.isDrag ||=
      Math.hypot(point[0] - gesture.startPoint[0], point[1] - gesture.startPoint[1]) > TAP_TOLERANCE;
    if (gesture.isDrag && gesture.target.vertexIndex) {
      setDraggedVertex({ index: Number(gesture.target.vertexIndex), position: projection.toPosition(point) });
    } else if (gesture.isDrag) {
      const [from, to] = [gesture.startPoint, point].map(
        createProjection(gesture.startViewport, size).toPosition,
      );
      const [x, y] = [from[0] - to[0], from[1] - to[1]];
      const { west, south, east, north } = gesture.startViewport;
      setViewport({ west: west + x, south: south + y, east: east + x, north: north + y });
    }
  }

  function endGesture(event: PointerEvent): void {
    const gesture = gestureRef.current;
    const position = projection.toPosition(getPoint(event));
    gestureRef.current = undefined;
    setDraggedVertex(undefined);
    if (gesture?.target.vertexIndex) {
      const index = Number(gesture.target.vertexIndex);
      return gesture.isDrag ? drawing?.onMoveVertex(index, position) : drawing?.onSelectVertex(index);
    }
    if (gesture && !gesture.isDrag) {
      const { polygonId } = gesture.target;
      return polygonId && onPressPolygon ? onPressPolygon(polygonId) : drawing?.onAddVertex(position);
    }
  }

  return {
    projection,
    vertices: (drawing?.vertices ?? []).map((vertex, index) =>
      index === draggedVertex?.index ? draggedVertex.position : vertex,
    ),
    handlers: {
      onPointerDown: startGesture,
      onPointerMove: continueGesture,
      onPointerUp: endGesture,
      onWheel: event =>
        event.shiftKey && setViewport(scaleBounds(viewport, (event.deltaY || event.deltaX) > 0 ? 1.25 : 0.8)),
    },
  };
}
