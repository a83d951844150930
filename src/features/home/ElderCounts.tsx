import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { type ColorName, SPACING, useIsLargeText } from '../../theme';
import { selectMissingReports } from '../reports/homeSelectors';
import { selectOverdueTerritoryCount } from '../territories/selectors';

interface CountTileProps {
  count: number;
  label: string;
  /** The colour of a count above zero. */
  color: ColorName;
  onPress: () => void;
}

function CountTile({ count, label, color, onPress }: CountTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.tile, useIsLargeText() && styles.fullWidth]}>
      <Text variant="figure" color={count > 0 ? color : 'success'}>
        {count}
      </Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

function MissingReportsTile(): ReactElement {
  const openTab = useOpenTab();
  const { month, count } = useAppSelector(selectMissingReports);
  return (
    <CountTile
      count={count}
      label={useLocale().t('home.reportsMissing', { count })}
      color="warning"
      onPress={() => openTab('Reports', { tab: 'congregation', month })}
    />
  );
}

function OverdueTerritoriesTile(): ReactElement {
  const openTab = useOpenTab();
  const count = useAppSelector(selectOverdueTerritoryCount);
  return (
    <CountTile
      count={count}
      label={useLocale().t('home.territoriesOverdue', { count })}
      color="primaryText"
      onPress={() => openTab('Ministry', { tab: 'territories', filter: count > 0 ? 'overdue' : undefined })}
    />
  );
}

/** Shows each count to the elders who have its right. */
export function ElderCounts(): ReactElement | null {
  const hasReportsRight = useHasRight('reports');
  const hasTerritoriesRight = useHasRight('territories');
  return hasReportsRight || hasTerritoriesRight ? (
    <Row wrap align="stretch">
      {hasReportsRight && <MissingReportsTile />}
      {hasTerritoriesRight && <OverdueTerritoriesTile />}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, paddingHorizontal: 14, paddingVertical: SPACING.sm + 2 },
  fullWidth: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: SPACING.sm,
  },
});
