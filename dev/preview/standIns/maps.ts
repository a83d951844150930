import type { MapAdapters } from '../../../src/platform/maps';
import { SvgMap } from './SvgMap';

export const mapStandIns: MapAdapters = {
  MapView: SvgMap,
  subscribeToPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      listener([coords.longitude, coords.latitude]),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
