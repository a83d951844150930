import type { Schemas } from '../../api/types';
import { sortBy } from '../../lib/collections';
import { createAppSelector, selectToday, selectViewerId } from '../../store/selectors';
import type { RootState } from '../../store/store';

export type Notice = Schemas['NoticeRecord'];

/** The notices that have not expired: pinned ones first, then the newest first. */
export const selectNotices = createAppSelector(
  [state => state.sync.tables.notices, selectToday],
  (notices, today) => {
    const currentNotices = Object.values(notices).filter(({ expiresAt }) => !expiresAt || expiresAt >= today);
    const newestFirst = sortBy(currentNotices, notice => -Date.parse(notice.createdAt));
    return sortBy(newestFirst, notice => Number(!notice.pinned));
  },
);

/** The viewer's own notices count as read. */
export const selectUnreadNotices = createAppSelector(
  [selectNotices, state => state.sync.tables.noticeReads, selectViewerId],
  (notices, reads, viewerId) => {
    const readIds = new Set(
      Object.values(reads)
        .filter(read => read.personId === viewerId)
        .map(read => read.noticeId),
    );
    return notices.filter(notice => notice.authorId !== viewerId && !readIds.has(notice.id));
  },
);

export const selectUnreadNoticeCount = (state: RootState): number => selectUnreadNotices(state).length;

export function selectIsNoticeUnread(state: RootState, noticeId: string): boolean {
  return selectUnreadNotices(state).some(({ id }) => id === noticeId);
}
