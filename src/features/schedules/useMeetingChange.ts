import type { MeetingKind } from '../../api/types';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useSubmitFormMutation, useSubmitMutation, useWorkspace } from '../../store/hooks';
import { diffMeetings } from './meetingDiff';
import { editMeeting, startMeetings } from './mutations';
import { selectMeeting, selectMeetingOrTemplate } from './selectors';
import type { MeetingWithParts } from './templates';

interface MeetingChange {
  weekStart: string;
  kinds: MeetingKind[];
  transform: (current: MeetingWithParts) => MeetingWithParts;
  /** The toast that offers Undo. */
  message: string;
}

/**
 * For a form: returns a function that queues a change to a week's meetings. A meeting that is not
 * planned is first started from the template, so the change also applies if another elder starts it.
 */
export function useMeetingChange(): (change: MeetingChange) => Promise<boolean> {
  const { t } = useLocale();
  const { store } = useWorkspace();
  const submitFormMutation = useSubmitFormMutation();
  const submitMutation = useSubmitMutation();

  return async ({ weekStart, kinds, transform, message }) => {
    const state = store.getState();
    const versions = kinds.map(kind => {
      const current = selectMeetingOrTemplate(state, weekStart, kind);
      return { id: current.meeting.id, current, target: transform(current) };
    });
    const meetings = versions
      .map(({ current }) => current)
      .filter(({ meeting }) => !selectMeeting(state, weekStart, meeting.kind));
    if (meetings.length > 0 && !(await submitMutation(startMeetings, { meetings }))) {
      return false;
    }
    for (const { id, current, target } of versions) {
      if (!(await submitFormMutation(editMeeting, { id, edit: diffMeetings(current, target) }))) {
        return false;
      }
    }
    showToast(message, {
      label: t('common.undo'),
      async onPress() {
        for (const { id, current, target } of versions) {
          await submitFormMutation(editMeeting, { id, edit: diffMeetings(target, current) });
        }
      },
    });
    return true;
  };
}
