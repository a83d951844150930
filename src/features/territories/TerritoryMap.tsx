import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { showErrorToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import type { Bounds, Position } from '../../lib/geometry';
import { usePlatform } from '../../platform/context';
import type { MapPolygon, MapViewProps } from '../../platform/maps';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { getSurroundings, getViewBounds } from './mapPolygons';
import { TerritoryOutline } from './TerritoryOutline';

interface TerritoryMapProps extends Pick<
  MapViewProps,
  'polygons' | 'isStatic' | 'drawing' | 'onPressPolygon'
> {
  /** The polygons to bring into view. The default is all. */
  focus?: MapPolygon[];
  /** The area to show instead of that of `focus`. */
  focusBounds?: Bounds;
  /** Without it the map fills its parent. */
  height?: number;
  /** Replaces a map that fails: a notice alone, or the outlines of `focus`. */
  fallback: 'notice' | 'outline';
  /** False hides the buttons that overlay the map. */
  hasButtons?: boolean;
  /** `MapButton`s for the top corner. */
  children?: ReactNode;
}

/** Follows the phone's position while the screen is focused. */
function usePosition(isEnabled: boolean): Position | undefined {
  const { subscribeToPosition } = usePlatform();
  const [position, setPosition] = useState<Position>();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? subscribeToPosition(setPosition) : undefined),
      [isEnabled, subscribeToPosition],
    ),
  );
  return position;
}

/** Follows `fittedBounds` only when its values change, so that a sync does not move the map. */
function useViewBounds(fittedBounds: Bounds): [Bounds, (bounds: Bounds) => void] {
  const key = JSON.stringify(fittedBounds);
  const [view, setView] = useState({ key, bounds: fittedBounds });
  if (view.key !== key) {
    setView({ key, bounds: fittedBounds });
  }
  return [view.bounds, bounds => setView({ key, bounds })];
}

export function TerritoryMap({
  focus,
  focusBounds,
  height,
  fallback,
  hasButtons = true,
  children,
  ...mapProps
}: TerritoryMapProps): ReactElement {
  const { t } = useLocale();
  const { MapView } = usePlatform();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  // A map does not load behind another screen, so a blur clears the failure and the next focus retries.
  useFocusEffect(useCallback(() => () => setHasFailed(false), []));
  const position = usePosition(!mapProps.isStatic && !hasFailed);
  const [firstPosition, setFirstPosition] = useState<Position>();
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  const focusedPolygons = focus ?? mapProps.polygons;
  const [bounds, setBounds] = useViewBounds(focusBounds ?? getViewBounds(focusedPolygons, firstPosition));
  const frameStyle = [styles.frame, height ? { height } : styles.filling, mapProps.isStatic && styles.static];

  function showPosition(): void {
    return position ? setBounds(getSurroundings(position)) : showErrorToast(t('territories.map.noPosition'));
  }

  if (hasFailed) {
    return (
      <>
        {fallback === 'outline' && (
          <View style={frameStyle}>
            <TerritoryOutline polygons={focusedPolygons} />
          </View>
        )}
        {!mapProps.isStatic && (
          <Banner
            icon="map-outline"
            message={t(mapProps.drawing ? 'territories.map.failedDrawing' : 'territories.map.failed')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        )}
      </>
    );
  }
  return (
    <View style={frameStyle}>
      <MapView {...mapProps} bounds={bounds} position={position} onFailure={reportFailure} />
      {hasButtons && !mapProps.isStatic && (
        <View style={styles.buttons}>
          {children}
          <MapButton icon="locate" label={t('territories.map.showPosition')} onPress={showPosition} />
        </View>
      )}
    </View>
  );
}

export function MapButton(props: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <View style={useStyles().button}>
      <IconButton {...props} />
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  frame: {
    overflow: 'hidden',
    // In the dark theme, the map's ground has the colour of a card.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: isDark ? colors.surface : colors.surfaceRaised,
  },
  filling: { flex: 1 },
  // A tap on Android's static map would open the Google Maps app.
  static: { pointerEvents: 'none' },
  buttons: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
  button: { borderRadius: RADIUS.card, backgroundColor: colors.background, boxShadow: '0 1px 6px #00000040' },
}));
