import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { type Bounds, getCenter, scaleBounds } from '../../lib/geometry';
import { useTheme } from '../../theme';
import { listVisiblePolygons, type MapViewProps } from '../maps';
import { buildMapStyle } from './googleMapStyle';
import { DrawingShapes, LabelledPolygon, PositionMarker, toLatLng, toPosition } from './GoogleMapShapes';

/** The SDK reports neither a refused key nor missing tiles; it only never finishes loading. */
export const LOAD_TIMEOUT_MS = 15_000;

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

export function GoogleMap(props: MapViewProps): ReactElement {
  const { bounds, position, isStatic = false, drawing, onPressPolygon, onFailure } = props;
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [viewport, setViewport] = useState(bounds);
  // The margin keeps polygons from appearing only after a pan has ended.
  const { polygons, hasLabels } = listVisiblePolygons(props.polygons, scaleBounds(viewport, 1.3));

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(toRegion(bounds));
    }
    // A static map does not report its region.
    setViewport(bounds);
  }, [bounds, isReady]);

  // A moving map does not finish loading either, so each change of `viewport` restarts the timer.
  useEffect(() => {
    const timer = isLoaded ? undefined : setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, viewport, onFailure]);

  function addVertex({ nativeEvent }: MapPressEvent): void {
    // Android also reports a press on a marker to the map.
    if (nativeEvent.action !== 'marker-press') {
      drawing?.onAddVertex(toPosition(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={buildMapStyle(theme)}
      initialRegion={toRegion(bounds)}
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setIsLoaded(true)}
      onRegionChangeComplete={region => setViewport(toBounds(region))}
      onPress={addVertex}
    >
      {polygons.map(polygon => (
        <LabelledPolygon key={polygon.id} polygon={polygon} hasLabel={hasLabels} onPress={onPressPolygon} />
      ))}
      {drawing && <DrawingShapes drawing={drawing} />}
      {position && <PositionMarker position={position} />}
    </MapView>
  );
}
