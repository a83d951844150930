import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext, useState } from 'react';

import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { BottomSpaceContext } from '../../components/screenContext';
import { Stack } from '../../components/Stack';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { SPACING } from '../../theme';
import { FilterChips } from './FilterChips';
import { POLYGON_STYLES } from './mapPolygons';
import { selectTerritoryItems } from './selectors';
import { filterItems, type ListFilter, type TerritoryItem } from './territoryList';
import { TerritoryMap } from './TerritoryMap';
import { TerritoryRow } from './TerritoryRow';
import { useMapPolygons } from './useMapPolygons';

/** The map at full size, of every territory or of the one with `territoryId`. */
export function TerritoryMapScreen({ route }: StaticScreenProps<{ territoryId?: string }>): ReactElement {
  const { territoryId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const allItems = useAppSelector(state => selectTerritoryItems(state, locale));
  const items = allItems.filter(({ id }) => !territoryId || id === territoryId);

  if (items.length === 0) {
    return <UnavailableScreen reason="missing" />;
  }
  return (
    <Screen
      hasList
      title={territoryId ? t('territories.numbered', { number: items[0].number }) : t('territories.title')}
    >
      <MapPanel items={items} hasControls={!territoryId} />
    </Screen>
  );
}

function MapPanel({ items, hasControls }: { items: TerritoryItem[]; hasControls: boolean }): ReactElement {
  const navigation = useNavigation();
  const viewerId = useAppSelector(selectViewerId);
  const padding = { paddingHorizontal: SPACING.lg, paddingBottom: useContext(BottomSpaceContext) };
  const [filter, setFilter] = useState<ListFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const matches = filterItems(items, filter, viewerId);
  const allPolygons = useMapPolygons(items);
  const polygons = useMapPolygons(matches).map(polygon =>
    polygon.id === selectedId ? { ...polygon, style: POLYGON_STYLES.selected } : polygon,
  );
  const selectedItem = matches.find(item => item.id === selectedId);
  return (
    <Stack fill gap="sm" style={padding}>
      {hasControls && <FilterChips items={items} filter={filter} onChange={setFilter} />}
      <TerritoryMap
        polygons={polygons}
        focus={allPolygons}
        fallback="outline"
        onPressPolygon={hasControls ? setSelectedId : undefined}
      />
      {selectedItem && (
        <RowCard>
          <TerritoryRow
            item={selectedItem}
            onPress={() => navigation.navigate('Territory', { territoryId: selectedItem.id })}
          />
        </RowCard>
      )}
    </Stack>
  );
}
