import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { addDays } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { MIN_TOUCH_SIZE, SPACING, useIsLargeText, useIsNarrow } from '../../theme';
import { getPersonName } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { type Agenda, countOpenPositions, isMeetingHeld } from './agenda';

interface WeekSwitcherProps {
  weekStart: string;
  agenda: Agenda | undefined;
  onStep: (step: -1 | 1) => void;
  /** Absent in the current week. */
  onReset?: () => void;
}

/** The week's dates, above the meeting's time and status. */
export function WeekSwitcher({ weekStart, agenda, onStep, onReset }: WeekSwitcherProps): ReactElement {
  const locale = useLocale();
  const { t, formatDate, formatDateRange } = locale;
  const people = useTable('people');
  const weekEnd = addDays(weekStart, 6);
  const year = weekEnd.slice(0, 4);
  const isCurrentYear = useAppSelector(selectToday).startsWith(year);
  const isDraft = agenda?.meeting.status === 'draft';
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  // The agenda also names him, so the line does only where it has the width.
  const showsChairman = !isDraft && !onReset && !isLargeText && !isNarrow;
  const openCount = agenda ? countOpenPositions(agenda) : 0;

  function describeMeeting({ meeting, endTime, chairmanId }: Agenda): string {
    if (!isMeetingHeld(meeting)) {
      return t(`schedules.meetingTypes.${meeting.type}`);
    }
    const name = meeting.kind === 'midweek' && showsChairman && getPersonName(people, chairmanId, locale);
    return joinDetails([
      `${capitalizeText(formatDate(meeting.date, 'weekdayShort'))} ${meeting.time}–${endTime}`,
      name && t('schedules.roleAndName', { role: t('schedules.roles.chairman'), name }),
    ]);
  }

  return (
    <PeriodSwitcher
      unit="week"
      title={`${formatDateRange(weekStart, weekEnd)}${isCurrentYear ? '' : ` ${year}`}`}
      onStep={onStep}
    >
      <Row wrap justify="center" gap="none" style={styles.details}>
        {(agenda || !onReset) && (
          <Text variant="secondary" color="textMuted" align="center" style={styles.text}>
            {agenda ? describeMeeting(agenda) : t('common.thisWeek')}
          </Text>
        )}
        {isDraft && (
          <Badge
            color="warning"
            label={joinDetails([
              t('schedules.draft'),
              openCount > 0 && t('schedules.openCount', { count: openCount }),
            ])}
          />
        )}
        <WaitingBadge recordId={agenda?.meeting.id} />
        {onReset && (
          <Touchable onPress={onReset} style={styles.link}>
            <Icon name="arrow-undo" size={isLargeText ? 22 : 14} />
            <Text variant="secondaryStrong" color="accent">
              {t('schedules.today')}
            </Text>
          </Touchable>
        )}
      </Row>
    </PeriodSwitcher>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 22, maxWidth: '100%', columnGap: SPACING.sm },
  text: { flexShrink: 1 },
  // A full touch target that adds no height to the line.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 11,
    marginVertical: -11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
