import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { useAppSelector } from '../../store/hooks';
import { createAppSelector } from '../../store/selectors';
import { selectShifts } from './selectors';

const MAX_SUGGESTION_COUNT = 8;

const selectRecentLocations = createAppSelector([selectShifts], shifts =>
  [...new Set(shifts.map(({ slot }) => slot.location).reverse())].slice(0, MAX_SUGGESTION_COUNT),
);

/** The locations of the latest shifts, to fill the field with one tap. */
export function LocationSuggestions({
  value,
  onSelect,
}: {
  value: string;
  onSelect: (location: string) => void;
}): ReactElement | null {
  const locations = useAppSelector(selectRecentLocations);
  return locations.length > 0 ? (
    <ChipBar>
      {locations.map(location => (
        <Chip
          key={location}
          label={location}
          isSelected={location === value}
          onPress={() => onSelect(location)}
        />
      ))}
    </ChipBar>
  ) : null;
}
