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
import { DayMarker } from './DayMarker';
import { selectShiftsByDate } from './selectors';
import { isParticipant } from './shiftRules';

interface WeekStripProps {
  weekStart: string;
  selectedDate: string;
  onSelect: (date: string) => void;
  /** Makes the strip a row of this month's calendar: it has no weekday names, and mutes the days of other months. */
  month?: string;
}

function WeekdayName({ date, isSelected }: { date: string; isSelected?: boolean }): ReactElement {
  const { formatDate } = useLocale();
  return (
    <Text variant="caption" maxScale={1.3} align="center" color={isSelected ? 'onPrimary' : 'textMuted'}>
      {capitalizeText(formatDate(date, 'weekdayShort').replace('.', ''))}
    </Text>
  );
}

function DayCell({ date, selectedDate, onSelect, month }: WeekStripProps & { date: string }): ReactElement {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const viewerId = useAppSelector(selectViewerId);
  const isToday = useAppSelector(selectToday) === date;
  const shifts = useAppSelector(selectShiftsByDate).get(date) ?? [];
  const isSelected = date === selectedDate;
  const hasOwnShift = shifts.some(shift => isParticipant(shift, viewerId));
  const markerShape = hasOwnShift ? 'bar' : 'dot';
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
        {!month && <WeekdayName date={date} isSelected={isSelected} />}
        <Text variant="button" maxScale={1.3} color={isSelected ? 'onPrimary' : unselectedColor}>
          {formatDate(date, 'day')}
        </Text>
        <DayMarker shape={shifts.length > 0 ? markerShape : 'none'} isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

interface WeekColumnsProps {
  weekStart: string;
  renderDay: (date: string) => ReactElement;
}

function WeekColumns({ weekStart, renderDay }: WeekColumnsProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
  return (
    <View style={[styles.week, isNarrow && styles.narrowWeek]}>
      {dates.map(date => (
        <View key={date} style={styles.column}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

/** The column headings of a calendar. Each day's label already names its weekday. */
export function WeekdayHeader({ weekStart }: { weekStart: string }): ReactElement {
  return (
    <View aria-hidden>
      <WeekColumns weekStart={weekStart} renderDay={date => <WeekdayName date={date} />} />
    </View>
  );
}

export function WeekStrip(props: WeekStripProps): ReactElement {
  return <WeekColumns weekStart={props.weekStart} renderDay={date => <DayCell date={date} {...props} />} />;
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1 },
  target: { alignItems: 'center', paddingHorizontal: SPACING.xs },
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
}));
