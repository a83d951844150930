import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Locale, useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { countDaysBetween } from '../../lib/dates';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { describeAssignment } from '../assignments/describeAssignment';
import { selectMyAssignments } from '../assignments/selectors';
import { describeMeetingSlot, isSlotHeld, type MeetingSlot, selectNextMeetings } from './meetings';

function formatDistance(dayCount: number, { t }: Locale): string {
  if (dayCount < 2) {
    return t(dayCount < 1 ? 'home.today' : 'home.tomorrow');
  }
  return preventLineBreaks(t('home.inDays', { count: dayCount }));
}

/** A weekday alone is unambiguous only for a held meeting within the next seven days. */
function formatStart(slot: MeetingSlot, today: string, { formatDate }: Locale): string {
  if (!isSlotHeld(slot)) {
    return capitalizeText(formatDate(slot.date, 'weekdayDayMonthShort'));
  }
  const style = countDaysBetween(today, slot.date) < 7 ? 'weekday' : 'weekdayDayMonthShort';
  return capitalizeText(`${formatDate(slot.date, style)}, ${slot.time}`);
}

function GradientBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="nextMeeting" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDeep} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill="url(#nextMeeting)" />
      </Svg>
    </View>
  );
}

export function NextMeetingCard(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const openTab = useOpenTab();
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  const { next, others } = useAppSelector(selectNextMeetings);
  const myTitles = useAppSelector(selectMyAssignments)
    .filter(({ meeting }) => meeting && meeting.id === next.meeting?.id)
    .map(assignment => describeAssignment(assignment, locale, tables).title);
  const summary =
    myTitles.length > 0
      ? t('home.youHave', { titles: [...new Set(myTitles)].join(', ') })
      : describeMeetingSlot(next, locale, tables.parts);
  const openSlot = ({ kind, weekStart }: MeetingSlot): void => openTab('Schedules', { tab: kind, weekStart });

  return (
    <View style={styles.card}>
      <GradientBackground />
      <Touchable onPress={() => openSlot(next)} style={styles.next}>
        <Row>
          <Text variant="label" color="onPrimary" style={styles.label}>
            {joinDetails([t('home.nextMeeting'), formatDistance(countDaysBetween(today, next.date), locale)])}
          </Text>
          <Icon name="chevron-forward" color="onPrimary" size={18} />
        </Row>
        <Text variant="figure" color="onPrimary">
          {formatStart(next, today, locale)}
        </Text>
        <Text color="onPrimary">{joinDetails([t(`home.meetingNames.${next.kind}`), summary])}</Text>
      </Touchable>
      {others.map(slot => (
        <Touchable key={slot.weekStart + slot.kind} onPress={() => openSlot(slot)} style={styles.other}>
          <Text variant="secondaryStrong" color="onPrimary">
            {formatStart(slot, today, locale)}
          </Text>
          <Text variant="secondary" color="onPrimary" style={styles.otherSummary}>
            {describeMeetingSlot(slot, locale, tables.parts) || t(`home.meetingNames.${slot.kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  next: { gap: 2, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  label: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  other: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: `${colors.onPrimary}40`,
  },
  otherSummary: { flexShrink: 1 },
}));
