import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { MeetingKind } from '../../api/types';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { getMonth, getServiceYear, listServiceYearMonths } from '../../lib/dates';
import { useAppSelector, useHasRight, useSubmitMutation } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { CopyWeekSheet } from './CopyWeekSheet';
import { startMeetings } from './mutations';
import { selectMeetingOrTemplate } from './selectors';

export function UnplannedMeeting({
  weekStart,
  kind,
}: {
  weekStart: string;
  kind: MeetingKind;
}): ReactElement {
  const { t, formatDate } = useLocale();
  const { navigate } = useNavigation();
  const submitMutation = useSubmitMutation();
  const template = useAppSelector(state => selectMeetingOrTemplate(state, weekStart, kind));
  const today = useAppSelector(selectToday);
  const firstSyncedMonth = listServiceYearMonths(getServiceYear(getMonth(today)) - 1)[0];
  const [isCopying, setIsCopying] = useState(false);
  const start = { date: formatDate(template.meeting.date, 'weekdayDayMonth'), time: template.meeting.time };

  if (!useHasRight('schedules')) {
    const tense = template.meeting.date < today ? 'past' : 'future';
    return (
      <EmptyState
        icon="calendar"
        title={t(`schedules.unpublished.${tense}.title`)}
        message={t(`schedules.unpublished.${tense}.message`, start)}
      />
    );
  }
  if (getMonth(weekStart) < firstSyncedMonth) {
    return (
      <EmptyState
        icon="archive"
        title={t('schedules.archived.title')}
        message={t('schedules.archived.message')}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="calendar"
        title={t('schedules.unplanned.title')}
        message={t('schedules.unplanned.message', start)}
      >
        <Button
          label={t('schedules.unplanned.useTemplate')}
          onPress={() => submitMutation(startMeetings, { meetings: [template] })}
        />
      </EmptyState>
      <RowCard>
        {kind === 'midweek' && (
          <ListRow
            icon="clipboard-outline"
            title={t('schedules.paste.title')}
            onPress={() => navigate('PasteProgramme', { weekStart })}
          />
        )}
        <ListRow icon="copy-outline" title={t('schedules.copy.title')} onPress={() => setIsCopying(true)} />
        <ListRow
          icon="options-outline"
          title={t('schedules.unplanned.special')}
          onPress={() => navigate('MeetingSettings', { weekStart, kind })}
        />
        <ListRow
          icon="calendar-number-outline"
          title={t('schedules.unplanned.planSeveral')}
          onPress={() => navigate('Planner')}
        />
      </RowCard>
      {isCopying && <CopyWeekSheet template={template} onClose={() => setIsCopying(false)} />}
    </>
  );
}
