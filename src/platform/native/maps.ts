import { GOOGLE_MAPS_API_KEY } from '@env';
import Geolocation from '@react-native-community/geolocation';
import { useEffect } from 'react';

import type { MapAdapters, MapViewProps } from '../maps';
import { GoogleMap } from './GoogleMap';

const POSITION_STEP_METERS = 10;
const POSITION_INTERVAL_MS = 2000;

/** Google's SDK crashes the app if a map is mounted without an API key. */
function MissingMap({ onFailure }: MapViewProps): null {
  useEffect(() => onFailure(), [onFailure]);
  return null;
}

export const mapAdapters: MapAdapters = {
  MapView: GOOGLE_MAPS_API_KEY ? GoogleMap : MissingMap,
  subscribeToPosition(listener) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      // Android's default provider uses only GPS: it gives no position indoors or with approximate permission.
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      ({ coords }) => listener([coords.longitude, coords.latitude]),
      // Without permission or a signal, the map has no position marker.
      () => undefined,
      { enableHighAccuracy: true, distanceFilter: POSITION_STEP_METERS, interval: POSITION_INTERVAL_MS },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
