import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { createProjection } from '../../lib/geometry';
import { getFillColor, type MapPolygon } from '../../platform/maps';
import { useTheme } from '../../theme';
import { getViewBounds } from './mapPolygons';

const SIZE = { width: 360, height: 240 };

/** The boundaries alone, which need neither a connection nor a map key. */
export function TerritoryOutline({ polygons }: { polygons: MapPolygon[] }): ReactElement {
  const { colors } = useTheme();
  const { toPoint } = createProjection(getViewBounds(polygons), SIZE);
  return (
    <Svg testID="territory-outline" width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
      {polygons.map(({ id, ring, style }) => (
        <Polygon
          key={id}
          points={ring.map(toPoint).join(' ')}
          fill={getFillColor(colors[style.color], style.fillOpacity)}
          stroke={colors[style.color]}
          strokeWidth={style.strokeWidth}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
