import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectIsElder, selectViewerId } from '../../store/selectors';
import { useIsLargeText } from '../../theme';
import { AssigneeButtons } from './AssigneeButtons';
import { describeLastWorked } from './descriptions';
import { DueSummary } from './DueSummary';
import { selectTerritoryItems } from './selectors';
import { StatusBadge } from './StatusBadge';
import { TerritoryHistory } from './TerritoryHistory';
import { MapButton, TerritoryMap } from './TerritoryMap';
import { TerritoryMenu } from './TerritoryMenu';
import { useMapPolygons, useNeighbourPolygons } from './useMapPolygons';

const MAP_HEIGHT = 230;

export function TerritoryScreen({ route }: StaticScreenProps<{ territoryId: string }>): ReactElement {
  const { territoryId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const canManage = useHasRight('territories');
  const isElder = useAppSelector(selectIsElder);
  const viewerId = useAppSelector(selectViewerId);
  const item = useAppSelector(state => selectTerritoryItems(state, locale)).find(
    ({ id }) => id === territoryId,
  );
  const polygons = useMapPolygons(item ? [item] : []);
  const neighbours = useNeighbourPolygons(territoryId);

  if (!item) {
    return <UnavailableScreen reason="missing" />;
  }
  const footer = item.assigneeId
    ? (canManage || item.assigneeId === viewerId) && (
        <AssigneeButtons territory={item} onReturned={isElder ? undefined : navigation.goBack} />
      )
    : canManage && (
        <Button
          icon="person-add-outline"
          label={t('territories.assign')}
          onPress={() => navigation.navigate('TerritoryAssignForm', { territoryId })}
        />
      );

  return (
    <Screen
      overline={t('territories.numbered', { number: item.number })}
      title={item.name}
      actions={canManage && <TerritoryMenu territory={item} />}
      footer={footer}
    >
      <TerritoryMap
        polygons={[...neighbours, ...polygons]}
        focus={polygons}
        height={MAP_HEIGHT}
        fallback="outline"
      >
        <MapButton
          icon="expand-outline"
          label={t('territories.map.open')}
          onPress={() => navigation.navigate('TerritoryMap', { territoryId })}
        />
      </TerritoryMap>
      <Card>
        <Row wrap>
          {item.assigneeId && !isLargeText && <Avatar name={item.assigneeName} />}
          <Stack fill gap="none" style={styles.summary}>
            <Text variant="bodyStrong">{item.assigneeName || t('territories.notAssigned')}</Text>
            <Text variant="secondary" color="textMuted">
              {describeLastWorked(item, locale)}
            </Text>
          </Stack>
          <StatusBadge status={item.status} />
        </Row>
        <DueSummary item={item} />
      </Card>
      <TerritoryHistory territoryId={territoryId} />
    </Screen>
  );
}

// Lets the badge wrap before the name gets too narrow.
const styles = StyleSheet.create({ summary: { minWidth: '50%' } });
