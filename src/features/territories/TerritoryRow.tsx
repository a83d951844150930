import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { preventLineBreaks } from '../../lib/text';
import { useAppSelector, useIsWaiting } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { describeLastWorked, formatNearDate } from './descriptions';
import { NumberTile } from './NumberTile';
import { StatusBadge } from './StatusBadge';
import type { TerritoryItem } from './territoryList';

interface TerritoryRowProps {
  item: TerritoryItem;
  /** Shows when the territory was last worked, also while it is assigned. */
  showsLastWorked?: boolean;
  onPress: () => void;
}

export function TerritoryRow({ item, showsLastWorked, onPress }: TerritoryRowProps): ReactElement {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const isWaiting = useIsWaiting(item.id);
  const subtitle =
    item.dueAt && !showsLastWorked
      ? locale.t('territories.heldUntil', {
          name: item.assigneeName,
          date: preventLineBreaks(formatNearDate(item.dueAt, today, locale)),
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
      trailing={isWaiting ? <WaitingBadge recordId={item.id} /> : <StatusBadge status={item.status} />}
      accessory={null}
      onPress={onPress}
    />
  );
}
