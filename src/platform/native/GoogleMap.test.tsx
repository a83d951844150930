import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { getBounds } from '../../lib/geometry';
import { buildRectangle } from '../../testing/territories';
import { DARK_COLORS, DARK_THEME, LIGHT_COLORS, LIGHT_THEME, ThemeContext } from '../../theme';
import type { MapDrawing, MapPolygon, MapViewProps } from '../maps';
import { GoogleMap, LOAD_TIMEOUT_MS } from './GoogleMap';

// The library's components are real; only its native side is missing in Jest.
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true },
}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

const COORDINATE = { latitude: 52.5, longitude: 13.4 };

function buildPolygon(west = 0): MapPolygon {
  const ring = buildRectangle(west);
  return {
    id: `id-${west}`,
    ring: [...ring, ring[0]],
    bounds: getBounds(ring),
    style: { color: 'success', fillOpacity: 0.2, strokeWidth: 3 },
    label: '14',
    accessibilityLabel: 'Territory 14',
  };
}

/** The library mounts a map's children once its native view is ready. */
function renderMap(props: Partial<MapViewProps> = {}, theme = DARK_THEME) {
  render(
    <ThemeContext value={theme}>
      <GoogleMap
        polygons={[buildPolygon()]}
        bounds={buildPolygon().bounds}
        onFailure={jest.fn()}
        {...props}
      />
    </ThemeContext>,
  );
  fireEvent(screen.root, 'mapReady');
}

function renderDrawing(): MapDrawing {
  const drawing: MapDrawing = {
    vertices: buildRectangle(),
    color: 'warning',
    selectedIndex: undefined,
    getVertexLabel: index => `Corner ${index + 1}`,
    onAddVertex: jest.fn(),
    onMoveVertex: jest.fn(),
    onSelectVertex: jest.fn(),
  };
  renderMap({ polygons: [], drawing });
  return drawing;
}

const getMap = () => screen.UNSAFE_getByType(MapView);

it('shows Google’s map around the bounds', () => {
  renderMap({ bounds: { west: 13, south: 52, east: 14, north: 54 } });

  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { longitude: 13.5, latitude: 53, longitudeDelta: 1, latitudeDelta: 2 },
  });
});

it('moves to new bounds', () => {
  renderMap();

  const bounds = { west: 1, south: 1, east: 3, north: 3 };
  screen.rerender(
    <ThemeContext value={DARK_THEME}>
      <GoogleMap polygons={[]} bounds={bounds} onFailure={jest.fn()} />
    </ThemeContext>,
  );

  expect(animateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ longitude: 2, latitude: 2 }));
});

it('draws a polygon in its style', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    strokeColor: DARK_COLORS.success,
    strokeWidth: 3,
    fillColor: `${DARK_COLORS.success}33`,
  });
});

it('converts GeoJSON positions to latitude and longitude', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Polygon).props.coordinates[0]).toEqual({ longitude: 13, latitude: 52 });
});

it('styles the base map for the light theme', () => {
  renderMap({}, LIGHT_THEME);

  expect(getMap().props.customMapStyle[0].stylers).toEqual([{ color: LIGHT_COLORS.surfaceRaised }]);
});

it('reports a press on a polygon', () => {
  const onPressPolygon = jest.fn();
  renderMap({ onPressPolygon });

  fireEvent.press(screen.UNSAFE_getByType(Polygon));

  expect(onPressPolygon).toHaveBeenCalledWith('id-0');
});

it('mounts only the polygons near the visible region', () => {
  renderMap({ polygons: [buildPolygon(0), buildPolygon(50)] });

  expect(screen.UNSAFE_getAllByType(Polygon)).toHaveLength(1);
});

it('marks the position of the phone', () => {
  renderMap({ polygons: [], position: [13.4, 52.5] });

  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(COORDINATE);
});

it('has no marker without a position', () => {
  renderMap({ polygons: [] });

  expect(screen.UNSAFE_queryByType(Marker)).toBeNull();
});

it('adds a vertex where the map is pressed', () => {
  const drawing = renderDrawing();

  fireEvent.press(getMap(), { nativeEvent: { coordinate: COORDINATE } });

  expect(drawing.onAddVertex).toHaveBeenCalledWith([13.4, 52.5]);
});

it('adds no vertex for a press on a marker', () => {
  const drawing = renderDrawing();

  fireEvent.press(getMap(), { nativeEvent: { coordinate: COORDINATE, action: 'marker-press' } });

  expect(drawing.onAddVertex).not.toHaveBeenCalled();
});

it('moves a dragged vertex', () => {
  const drawing = renderDrawing();

  fireEvent(screen.UNSAFE_getAllByType(Marker)[2], 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

  expect(drawing.onMoveVertex).toHaveBeenCalledWith(2, [13.4, 52.5]);
});

it('fails if the tiles do not load in time', () => {
  const onFailure = jest.fn();
  renderMap({ onFailure });

  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));

  expect(onFailure).toHaveBeenCalled();
});

it('does not fail once the tiles have loaded', () => {
  const onFailure = jest.fn();
  renderMap({ onFailure });

  fireEvent(getMap(), 'mapLoaded');
  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));

  expect(onFailure).not.toHaveBeenCalled();
});
