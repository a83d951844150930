import type { Meeting, Part } from '../../api/types';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import type { SubmitMutation } from '../../store/hooks';
import { getPartTitle } from './agenda';
import { buildAddedPart } from './edits';
import { createPart, deletePart } from './mutations';

/** Returns a function that deletes a part and offers Undo, which restores its people and its index. */
export function useDeletePart(
  submitMutation: SubmitMutation,
): (meeting: Meeting, part: Part) => Promise<boolean> {
  const { t } = useLocale();
  return async (meeting, part) => {
    const { id: meetingId, partOrder } = meeting;
    const isDeleted = await submitMutation(deletePart, { id: part.id, meetingId });
    if (isDeleted) {
      const restored = buildAddedPart(meeting, part, partOrder.slice(0, partOrder.indexOf(part.id)));
      showToast(t('schedules.part.deleted', { title: getPartTitle(part, t) }), {
        label: t('common.undo'),
        onPress: () => submitMutation(createPart, { meetingId, part: restored }),
      });
    }
    return isDeleted;
  };
}
