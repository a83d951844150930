import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import { useHasRight, useSubmitMutation } from '../../store/hooks';
import type { Agenda } from './agenda';
import { getHeldType } from './meetingSettings';
import { editMeeting } from './mutations';

export function CancelledMeeting({ agenda: { meeting, items } }: { agenda: Agenda }): ReactElement {
  const { t, formatDate } = useLocale();
  const submitMutation = useSubmitMutation();
  const canEdit = useHasRight('schedules');
  const isCancelled = meeting.type === 'cancelled';
  const changes = { type: getHeldType(items.map(({ part }) => part)), noMeetingReason: '' };
  return (
    <EmptyState
      icon={isCancelled ? 'calendar-clear' : 'people'}
      title={t('schedules.cancelled.title')}
      message={joinDetails([
        capitalizeText(formatDate(meeting.date, 'weekdayDayMonth')),
        !isCancelled && t(`schedules.meetingTypes.${meeting.type}`),
        meeting.noMeetingReason,
      ])}
    >
      {canEdit && (
        <Button
          variant="outline"
          label={t('schedules.cancelled.restore')}
          onPress={() => submitMutation(editMeeting, { id: meeting.id, edit: { changes } })}
        />
      )}
    </EmptyState>
  );
}
