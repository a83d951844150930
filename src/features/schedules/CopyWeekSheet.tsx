import { type ReactElement, useState } from 'react';

import type { Meeting } from '../../api/types';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitMutation, useTable } from '../../store/hooks';
import { isMeetingHeld, listMeetingParts } from './agenda';
import { copyMeeting } from './copying';
import { getSettings } from './meetingSettings';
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
  const { t, formatMonth } = useLocale();
  const submitMutation = useSubmitMutation();
  const parts = useTable('parts');
  const [includesTitles, setIncludesTitles] = useState(false);
  const sources = useAppSelector(selectSortedMeetings)
    .filter(meeting => meeting.kind === template.meeting.kind && isMeetingHeld(meeting))
    .reverse();

  function startCopy(source: MeetingWithParts): void {
    onClose();
    void submitMutation(startMeetings, { meetings: [copyMeeting(template, source, includesTitles)] });
  }

  function renderSource(meeting: Meeting): ReactElement {
    const source = { meeting, parts: listMeetingParts(meeting, parts) };
    return (
      <ListRow
        leading={<DateTile date={meeting.date} />}
        title={source.parts.find(part => part.title)?.title ?? t(`schedules.meetingNames.${meeting.kind}`)}
        subtitle={t('schedules.partCount', { count: source.parts.length })}
        onPress={() => startCopy(source)}
      >
        {meeting.type === 'circuit_visit' && (
          <Text variant="secondary" color="accent">
            {joinDetails([t('schedules.meetingTypes.circuit_visit'), getSettings(source).overseerName])}
          </Text>
        )}
      </ListRow>
    );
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
        sections={Array.from(
          groupBy(sources, ({ date }) => getMonth(date)),
          ([month, items]) => ({ label: formatMonth(month), items }),
        )}
        getKey={meeting => meeting.id}
        renderItem={renderSource}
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
