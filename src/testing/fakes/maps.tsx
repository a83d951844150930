import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapters, MapViewProps } from '../../platform/maps';

/** Tests read the props of `getByTestId('map')`, and call its `drawing` and `onFailure`. */
function MapView(props: MapViewProps): ReactElement {
  return (
    <View testID="map" {...props}>
      {props.polygons.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="img"
          aria-label={accessibilityLabel}
          onPress={() => props.onPressPolygon?.(id)}
        />
      ))}
    </View>
  );
}

export function createFakeMapAdapters(): MapAdapters {
  return { MapView, subscribeToPosition: () => () => undefined };
}
