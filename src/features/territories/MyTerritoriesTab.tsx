import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { AssigneeButtons } from './AssigneeButtons';
import { describeLastWorked } from './descriptions';
import { DueSummary } from './DueSummary';
import { NumberTile } from './NumberTile';
import { selectTerritoryItems } from './selectors';
import { filterItems, type TerritoryItem } from './territoryList';
import { TerritoryMap } from './TerritoryMap';
import { useMapPolygons } from './useMapPolygons';

const MAP_HEIGHT = 190;

/** A publisher's territories, the first to be due first. */
export function MyTerritoriesTab({ toolbar }: { toolbar: ReactNode }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const viewerId = useAppSelector(selectViewerId);
  const items = useAppSelector(state => selectTerritoryItems(state, locale));
  const ownItems = sortBy(filterItems(items, 'mine', viewerId), item => item.dueAt ?? '');
  return (
    <Screen isRoot title={t('common.tabs.Ministry')} toolbar={toolbar}>
      {ownItems.map(item => (
        <TerritoryCard key={item.id} item={item} />
      ))}
      {ownItems.length === 0 && (
        <EmptyState
          icon="map"
          title={t('territories.empty.ownTitle')}
          message={t('territories.empty.ownMessage')}
        />
      )}
    </Screen>
  );
}

function TerritoryCard({ item }: { item: TerritoryItem }): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const polygons = useMapPolygons([item]);
  return (
    <Card>
      <Touchable
        aria-label={`${item.number}, ${item.name}`}
        onPress={() => navigation.navigate('Territory', { territoryId: item.id })}
      >
        <Stack>
          <Row>
            <NumberTile number={item.number} />
            <Stack fill gap="none">
              <Text variant="title">{item.name}</Text>
              <Text variant="secondary" color="textMuted">
                {describeLastWorked(item, locale)}
              </Text>
            </Stack>
            <Icon name="chevron-forward" color="textMuted" size={18} />
          </Row>
          <TerritoryMap isStatic polygons={polygons} height={MAP_HEIGHT} fallback="outline" />
        </Stack>
      </Touchable>
      <DueSummary item={item} />
      <AssigneeButtons territory={item} />
    </Card>
  );
}
