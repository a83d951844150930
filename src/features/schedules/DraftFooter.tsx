import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useSubmitMutation } from '../../store/hooks';
import { AutoAssignButton } from '../planning/AutoAssignButton';
import { type Agenda, countOpenPositions, isMeetingHeld } from './agenda';
import { publishMeetings } from './mutations';

export function DraftFooter({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useLocale();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const meetingIds = [agenda.meeting.id];

  async function publishMeeting(): Promise<void> {
    const count = countOpenPositions(agenda);
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('schedules.publish.openTitle', { count }),
        message: t('schedules.publish.openMessage'),
        confirmLabel: t('schedules.publish.anyway'),
      }));
    if (isConfirmed && (await submitMutation(publishMeetings, { meetingIds }))) {
      showToast(t('schedules.publish.done'));
    }
  }

  return (
    <ButtonRow>
      {isMeetingHeld(agenda.meeting) && <AutoAssignButton meetingIds={meetingIds} />}
      <Button label={t('schedules.publish.action')} onPress={publishMeeting} />
    </ButtonRow>
  );
}
