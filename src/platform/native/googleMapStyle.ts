import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../../theme';

/** A low-contrast base map in the app's colours, on which streets and their names stay readable. */
export function buildMapStyle({ colors, isDark }: Theme): MapStyleElement[] {
  const groundColor = isDark ? colors.surface : colors.surfaceRaised;
  return [
    { elementType: 'geometry', stylers: [{ color: groundColor }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: groundColor }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: isDark ? colors.border : colors.surface }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: isDark ? '#0E2633' : '#C5DDEB' }] },
  ];
}
