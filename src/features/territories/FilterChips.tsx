import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { STATUS_COLORS, STATUS_ICONS, STATUSES } from './status';
import { filterItems, type ListFilter, type TerritoryItem } from './territoryList';

interface FilterChipsProps {
  items: TerritoryItem[];
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

/** The status filter, which is also the map's legend. */
export function FilterChips({ items, filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useLocale();
  const viewerId = useAppSelector(selectViewerId);
  const chips = [
    { value: 'all' as const, label: t('common.all'), color: undefined, icon: undefined },
    ...STATUSES.map(value => ({
      value,
      label: t(`territories.statuses.${value}`),
      color: STATUS_COLORS[value],
      icon: STATUS_ICONS[value],
    })),
    { value: 'mine' as const, label: t('territories.mine'), color: undefined, icon: undefined },
  ];
  return (
    <ChipBar>
      {chips.map(({ value, label, color, icon }) => (
        <Chip
          key={value}
          label={`${label} ${filterItems(items, value, viewerId).length}`}
          color={color}
          icon={icon}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipBar>
  );
}
