import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Row, Stack } from '../../components/Stack';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { FilterChips } from './FilterChips';
import { RefusedDrawings } from './RefusedDrawings';
import { selectRefusedDrawings, selectTerritoryItems } from './selectors';
import { TerritoriesMenu } from './TerritoriesMenu';
import { filterItems, type ListFilter, type ListOrder, orderItems, searchItems } from './territoryList';
import { TerritoryMap } from './TerritoryMap';
import { TerritoryRow } from './TerritoryRow';
import { useMapPolygons } from './useMapPolygons';

const MAP_HEIGHT_RATIO = 0.31;
const ROW_COUNT_BELOW_MAP = 5;
const ORDERS: ListOrder[] = ['number', 'longestUnworked'];

interface AllTerritoriesTabProps {
  toolbar: ReactNode;
  filter: ListFilter;
  onChangeFilter: (filter: ListFilter) => void;
}

/** The elders' map and list. */
export function AllTerritoriesTab({ toolbar, filter, onChangeFilter }: AllTerritoriesTabProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const canManage = useHasRight('territories');
  const viewerId = useAppSelector(selectViewerId);
  const items = useAppSelector(state => selectTerritoryItems(state, locale));
  const hasRefusedDrawings = useAppSelector(selectRefusedDrawings).length > 0;
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<ListOrder>('number');
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const matches = useMemo(
    () => searchItems(filterItems(items, filter, viewerId), query),
    [items, filter, viewerId, query],
  );
  const allPolygons = useMapPolygons();
  const polygons = useMapPolygons(matches);
  const openTerritory = useCallback(
    (territoryId: string) => navigation.navigate('Territory', { territoryId }),
    [navigation],
  );
  const addButton = { label: t('territories.add'), onPress: () => navigation.navigate('TerritoryForm', {}) };
  const hasItems = items.length > 0;

  const header = (
    <>
      {/* The map is hidden during a search, so that the results fit above the keyboard. */}
      {query === '' && (
        <TerritoryMap
          polygons={polygons}
          focus={allPolygons}
          height={mapHeight}
          fallback="notice"
          hasButtons={false}
          onPressPolygon={openTerritory}
        />
      )}
      <Stack gap="sm">
        <FilterChips items={items} filter={filter} onChange={onChangeFilter} />
        <Row gap="xs">
          <Stack fill>
            <SearchBox label={t('territories.search')} initialValue={query} onChange={setQuery} />
          </Stack>
          <IconButton
            icon="swap-vertical"
            label={`${t('territories.sortBy')}: ${t(`territories.orders.${order}`)}`}
            onPress={() => setIsOrderOpen(true)}
          />
        </Row>
      </Stack>
    </>
  );
  const emptyState = hasItems ? (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('territories.noMatchesHint')} />
  ) : (
    <EmptyState
      icon="map"
      title={t('territories.empty.title')}
      message={t(canManage ? 'territories.empty.manager' : 'territories.empty.viewer')}
    >
      {canManage && (
        <>
          <Button {...addButton} />
          <Button
            variant="text"
            label={t('territories.import.title')}
            onPress={() => navigation.navigate('TerritoryImport')}
          />
        </>
      )}
    </EmptyState>
  );

  return (
    <Screen
      isRoot
      hasList
      title={t('common.tabs.Ministry')}
      toolbar={toolbar}
      addButton={canManage && hasItems ? addButton : undefined}
      actions={
        hasItems && (
          <>
            <IconButton
              icon="expand-outline"
              label={t('territories.map.open')}
              onPress={() => navigation.navigate('TerritoryMap', {})}
            />
            <TerritoriesMenu />
          </>
        )
      }
    >
      <VirtualList
        initialRowCount={ROW_COUNT_BELOW_MAP}
        header={
          (hasItems || hasRefusedDrawings) && (
            <>
              <RefusedDrawings />
              {hasItems && header}
            </>
          )
        }
        sections={[{ items: orderItems(matches, order) }]}
        getKey={item => item.id}
        renderItem={item => (
          <TerritoryRow
            item={item}
            showsLastWorked={order === 'longestUnworked'}
            onPress={() => openTerritory(item.id)}
          />
        )}
        emptyState={emptyState}
      />
      {isOrderOpen && (
        <OptionSheet
          title={t('territories.sortBy')}
          options={ORDERS.map(value => ({ value, label: t(`territories.orders.${value}`) }))}
          value={order}
          onSelect={setOrder}
          onClose={() => setIsOrderOpen(false)}
        />
      )}
    </Screen>
  );
}
