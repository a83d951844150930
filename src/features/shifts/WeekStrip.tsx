import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { addDays, getMonth } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday, selectViewerId } from '../../store/selectors';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, tintColor, useIsNarrow } from '../../theme';
import { selectShiftsByDate } from './selectors';
import { isParticipant } from './shiftRules';

interface WeekStripProps {
  weekStart: string;
  selectedDate: string;
  onSelect: (date: string) => void;
  hasWeekdayNames?: boolean;
  /** Mutes the days of other months. */
  month?: string;
}

function DayCell({
  date,
  selectedDate,
  onSelect,
  hasWeekdayNames,
  month,
}: WeekStripProps & { date: string }): ReactElement {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const viewerId = useAppSelector(selectViewerId);
  const isToday = useAppSelector(selectToday) === date;
  const shifts = useAppSelector(selectShiftsByDate).get(date) ?? [];
  const isSelected = date === selectedDate;
  const hasOwnShift = shifts.some(shift => isParticipant(shift, viewerId));
  const unselectedColor = month && getMonth(date) !== month ? 'textMuted' : 'text';
  const label = [
    formatDate(date, 'weekdayDayMonth'),
    t('shifts.shiftCount', { count: shifts.length }),
    ...(hasOwnShift ? [t('shifts.signedUp')] : []),
  ].join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(date)}
      style={[styles.target, isNarrow && styles.narrowTarget]}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        {hasWeekdayNames && (
          <Text variant="caption" maxScale={1.3} color={isSelected ? 'onPrimary' : 'textMuted'}>
            {capitalizeText(formatDate(date, 'weekdayShort').replace('.', ''))}
          </Text>
        )}
        <Text variant="button" maxScale={1.3} color={isSelected ? 'onPrimary' : unselectedColor}>
          {formatDate(date, 'day')}
        </Text>
        <View
          style={[
            styles.marker,
            shifts.length > 0 && (isSelected ? styles.selectedMarker : styles.shiftMarker),
            hasOwnShift && styles.ownMarker,
          ]}
        />
      </View>
    </Touchable>
  );
}

/** Seven days. A dot marks a day with shifts, and a bar one with a shift of the viewer's. */
export function WeekStrip(props: WeekStripProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(props.weekStart, index));
  return (
    <View style={[styles.week, isNarrow && styles.narrowWeek]}>
      {dates.map(date => (
        <DayCell key={date} date={date} {...props} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  target: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  // At 320 points, seven 44-point targets extend into the page margin. The padding insets their highlights.
  narrowWeek: { marginHorizontal: -10 },
  narrowTarget: { paddingHorizontal: 6 },
  day: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.control + 2,
  },
  today: { backgroundColor: tintColor(colors.accent) },
  selected: { backgroundColor: colors.primary },
  marker: { width: 4, height: 4, marginTop: 2, borderRadius: 2 },
  shiftMarker: { backgroundColor: colors.accent },
  selectedMarker: { backgroundColor: colors.onPrimary },
  ownMarker: { width: 16 },
}));
