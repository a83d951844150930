import type { Meeting } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useSubmitMutation, useTable } from '../../store/hooks';
import { publishMeetings } from '../schedules/mutations';
import { listMeetingAssignments } from './assignment';

/** Returns a function that confirms and publishes `drafts`, and resolves to whether it did. */
export function usePublishDrafts(): (drafts: Meeting[]) => Promise<boolean> {
  const { t, formatDateRange } = useLocale();
  const confirm = useConfirm();
  const parts = useTable('parts');
  const submitMutation = useSubmitMutation();

  return async drafts => {
    const count = drafts.length;
    const dates = drafts.map(({ date }) => date).sort();
    const assignments = drafts.flatMap(draft => listMeetingAssignments(draft, parts));
    const openCount = assignments.filter(({ personId }) => personId === null).length;
    const sentences = [
      t('planning.publish.message', { dates: formatDateRange(dates[0], dates[count - 1]) }),
      openCount > 0 && t('planning.publish.openWarning', { count: openCount }),
    ];
    const isPublished =
      (await confirm({
        title: t('planning.publish.title', { count }),
        message: sentences.filter(Boolean).join('\n\n'),
        confirmLabel: t('planning.publish.confirm'),
      })) && (await submitMutation(publishMeetings, { meetingIds: drafts.map(({ id }) => id) }));
    if (isPublished) {
      showToast(t('planning.publish.done', { count }));
    }
    return isPublished;
  };
}
