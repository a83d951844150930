import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n';
import { useHasRight, useSubmitMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { PartAssigneePicker } from '../planning/AssigneePicker';
import { type Agenda, isMeetingHeld, STANDARD_MEETING_MINUTES } from './agenda';
import { CancelledMeeting } from './CancelledMeeting';
import { MeetingTotal } from './MeetingTotal';
import { MidweekAgenda } from './MidweekAgenda';
import { assignPositions } from './mutations';
import { PartButtons } from './PartButtons';
import type { PartEditor } from './partEditor';
import type { PositionKey } from './positions';
import { WeekendAgenda } from './WeekendAgenda';

/** One meeting's programme, with the editing controls if the viewer has the right. */
export function MeetingView({ agenda }: { agenda: Agenda }): ReactElement {
  const { meeting } = agenda;
  const { id: meetingId, weekStart } = meeting;
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const submitMutation = useSubmitMutation();
  const canEdit = useHasRight('schedules');
  const [picked, setPicked] = useState<PositionKey & { partId: string }>();
  const pickedPart = findRecord(useTable('parts'), picked?.partId);
  // Both are memoized, so that the picker renders no row again, and an edit only its own.
  const editor = useMemo<PartEditor>(
    () => ({
      openPart: part => navigate('PartForm', { meetingId: part.meetingId, partId: part.id }),
      pickPerson: (part, { room, field }) => setPicked({ partId: part.id, room, field }),
    }),
    [navigate],
  );
  const agendaView = useMemo(() => {
    const AgendaView = agenda.meeting.kind === 'midweek' ? MidweekAgenda : WeekendAgenda;
    return <AgendaView agenda={agenda} editor={canEdit ? editor : undefined} />;
  }, [agenda, canEdit, editor]);

  if (!isMeetingHeld(meeting)) {
    return <CancelledMeeting agenda={agenda} />;
  }
  const isOverlong = agenda.totalMinutes > STANDARD_MEETING_MINUTES;
  const needsProgramme =
    meeting.kind === 'midweek' && meeting.status === 'draft' && !agenda.items.some(({ part }) => part.title);

  return (
    <>
      {meeting.type === 'circuit_visit' && (
        <Banner icon="star" color="accent" message={t('schedules.meetingTypes.circuit_visit')} />
      )}
      {canEdit && isOverlong && <MeetingTotal totalMinutes={agenda.totalMinutes} />}
      {canEdit && needsProgramme && (
        <Banner
          icon="clipboard-outline"
          color="accent"
          message={t('schedules.paste.prompt')}
          action={{
            label: t('schedules.paste.short'),
            onPress: () => navigate('PasteProgramme', { weekStart }),
          }}
        />
      )}
      {agendaView}
      {canEdit && !isOverlong && <MeetingTotal totalMinutes={agenda.totalMinutes} />}
      {canEdit && <PartButtons meetingId={meetingId} kind={meeting.kind} />}
      {picked && pickedPart?.meetingId === meetingId && (
        <PartAssigneePicker
          meeting={meeting}
          part={pickedPart}
          position={picked}
          onSelect={personId => submitMutation(assignPositions, { assignments: [{ ...picked, personId }] })}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
