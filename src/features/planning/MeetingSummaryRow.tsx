import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { type Translate, useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useIsWaiting } from '../../store/hooks';
import { SPACING } from '../../theme';
import { isMeetingHeld } from '../schedules/agenda';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import type { MeetingSummary } from './plannerMonth';

const STATUS_COLORS = { published: 'success', draft: 'warning' } as const;

function describeProgress({ meeting, status, totalCount, openCount }: MeetingSummary, t: Translate): string {
  if (status === 'notStarted') {
    return t('planning.planner.notStarted');
  }
  const typeName = meeting.type !== 'regular' && t(`schedules.meetingTypes.${meeting.type}`);
  const progress =
    openCount > 0
      ? t('planning.planner.openCount', { count: openCount, totalCount })
      : t('planning.planner.allAssigned');
  return joinDetails([typeName, isMeetingHeld(meeting) ? progress : meeting.noMeetingReason]);
}

export function MeetingSummaryRow({ summary }: { summary: MeetingSummary }): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  const { meeting, status, totalCount, openCount, conflictCount } = summary;
  const statusBadge = status !== 'notStarted' && (
    <Badge label={t(`schedules.${status}`)} color={STATUS_COLORS[status]} />
  );
  return (
    <ListRow
      leading={<DateTile date={meeting.date} />}
      title={t(`schedules.kinds.${meeting.kind}`)}
      titleColor={status === 'notStarted' ? 'textMuted' : 'text'}
      subtitle={describeProgress(summary, t)}
      trailing={useIsWaiting(meeting.id) ? <WaitingBadge recordId={meeting.id} /> : statusBadge}
      accessory={null}
      onPress={() => openTab('Schedules', { weekStart: meeting.weekStart, tab: meeting.kind })}
    >
      {status !== 'notStarted' && openCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={1 - openCount / totalCount} color="warning" />
        </View>
      )}
      {conflictCount > 0 && (
        <Text variant="secondary" color="warning">
          {t('planning.planner.conflictCount', { count: conflictCount })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.xs } });
