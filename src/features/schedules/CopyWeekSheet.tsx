import { type ReactElement, useState } from 'react';

import type { Meeting } from '../../api/types';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitMutation, useTable } from '../../store/hooks';
import { isMeetingHeld, listMeetingParts } from './agenda';
import { copyMeeting } from './copying';
import { startMeetings } from './mutations';
import { selectSortedMeetings } from './selectors';
import type { MeetingWithParts } from './templates';

export function CopyWeekSheet({
  template,
  onClose,
}: {
  template: MeetingWithParts;
  onClose: () => void;
}): ReactElement {
  const { t, formatDate } = useLocale();
  const submitMutation = useSubmitMutation();
  const parts = useTable('parts');
  const [includesTitles, setIncludesTitles] = useState(false);
  const sources = useAppSelector(selectSortedMeetings)
    .filter(meeting => meeting.kind === template.meeting.kind && isMeetingHeld(meeting))
    .reverse();

  function startCopy(meeting: Meeting): void {
    const source = { meeting, parts: listMeetingParts(meeting, parts) };
    onClose();
    void submitMutation(startMeetings, { meetings: [copyMeeting(template, source, includesTitles)] });
  }

  return (
    <Sheet
      hasList
      title={t('schedules.copy.title')}
      subtitle={t('schedules.copy.subtitle')}
      onClose={onClose}
    >
      <VirtualList
        header={
          sources.length > 0 && (
            <RowCard>
              <SwitchRow
                title={t('schedules.copy.includeTitles')}
                isChecked={includesTitles}
                onChange={setIncludesTitles}
              />
            </RowCard>
          )
        }
        sections={[{ items: sources }]}
        getKey={meeting => meeting.id}
        renderItem={meeting => (
          <ListRow
            title={formatDate(meeting.date, 'dayMonthYear')}
            subtitle={joinDetails([
              t('schedules.partCount', { count: meeting.partOrder.length }),
              meeting.type !== 'regular' && t(`schedules.meetingTypes.${meeting.type}`),
              listMeetingParts(meeting, parts).find(part => part.title)?.title,
            ])}
            onPress={() => startCopy(meeting)}
          />
        )}
        emptyState={
          <EmptyState
            icon="copy"
            title={t('schedules.copy.emptyTitle')}
            message={t('schedules.copy.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
