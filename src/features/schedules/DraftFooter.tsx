import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useSubmitMutation } from '../../store/hooks';
import { useIsNarrow } from '../../theme';
import { AutoAssignButton } from '../planning/AutoAssignButton';
import { prependWarnings } from '../planning/publishWarnings';
import { usePublishWarnings } from '../planning/usePublishWarnings';
import { type Agenda, isMeetingHeld } from './agenda';
import { publishMeetings } from './mutations';

export function DraftFooter({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useLocale();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const listWarnings = usePublishWarnings();
  const isNarrow = useIsNarrow();
  const meetingIds = [agenda.meeting.id];

  async function publishMeeting(): Promise<void> {
    const warnings = listWarnings([agenda.meeting]);
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: t('schedules.publish.warningTitle'),
        message: prependWarnings(warnings, t('schedules.publish.warningMessage')),
        confirmLabel: t('schedules.publish.anyway'),
      }));
    if (isConfirmed && (await submitMutation(publishMeetings, { meetingIds }))) {
      showToast(t('schedules.publish.done'));
    }
  }

  return (
    <ButtonRow>
      {isMeetingHeld(agenda.meeting) && <AutoAssignButton meetingIds={meetingIds} isCompact={isNarrow} />}
      <Button isCompact={isNarrow} label={t('schedules.publish.action')} onPress={publishMeeting} />
    </ButtonRow>
  );
}
