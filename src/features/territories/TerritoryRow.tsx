import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector, useIsWaiting } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { describeLastWorked, formatNearDate } from './descriptions';
import { STATUS_COLORS } from './status';
import type { TerritoryItem } from './territoryList';

export function NumberTile({ number }: { number: string }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text variant={number.length > 4 ? 'label' : 'bodyStrong'} maxScale={1.3} align="center">
        {number}
      </Text>
    </View>
  );
}

function StatusBadge({ item }: { item: TerritoryItem }): ReactElement {
  const { t } = useLocale();
  return useIsWaiting(item.id) ? (
    <WaitingBadge recordId={item.id} />
  ) : (
    <Badge label={t(`territories.statuses.${item.status}`)} color={STATUS_COLORS[item.status]} />
  );
}

interface TerritoryRowProps {
  item: TerritoryItem;
  /** Shows when the territory was last worked, also while it is assigned. */
  showsLastWorked?: boolean;
  onPress: () => void;
}

export function TerritoryRow({ item, showsLastWorked, onPress }: TerritoryRowProps): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const subtitle =
    item.dueAt && !showsLastWorked
      ? locale.t('territories.heldUntil', {
          name: item.assigneeName,
          date: formatNearDate(item.dueAt, today, locale),
        })
      : describeLastWorked(item, locale);
  return (
    <ListRow
      aria-label={[item.number, item.name, subtitle, locale.t(`territories.statuses.${item.status}`)].join(
        ', ',
      )}
      leading={<NumberTile number={item.number} />}
      title={item.name}
      subtitle={subtitle}
      trailing={<StatusBadge item={item} />}
      accessory={null}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 40,
    maxWidth: 72,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
