import type { Meeting } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { preventLineBreaks } from '../../lib/text';
import { useSubmitMutation } from '../../store/hooks';
import { publishMeetings } from '../schedules/mutations';
import { prependWarnings } from './publishWarnings';
import { usePublishWarnings } from './usePublishWarnings';

/** Returns a function that confirms and publishes `drafts`, and resolves to whether it did. */
export function usePublishDrafts(): (drafts: Meeting[]) => Promise<boolean> {
  const { t, formatDateRange } = useLocale();
  const confirm = useConfirm();
  const listWarnings = usePublishWarnings();
  const submitMutation = useSubmitMutation();

  return async drafts => {
    const count = drafts.length;
    const dates = drafts.map(({ date }) => date).sort();
    const message = t('planning.publish.message', {
      dates: preventLineBreaks(formatDateRange(dates[0], dates[count - 1])),
    });
    const isPublished =
      (await confirm({
        title: t('planning.publish.title', { count }),
        message: prependWarnings(listWarnings(drafts), message),
        confirmLabel: t('planning.publish.confirm'),
      })) && (await submitMutation(publishMeetings, { meetingIds: drafts.map(({ id }) => id) }));
    if (isPublished) {
      showToast(t('planning.publish.done', { count }));
    }
    return isPublished;
  };
}
