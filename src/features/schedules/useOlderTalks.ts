import { useState } from 'react';

import { buildRequest } from '../../api/request';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { selectTalks, type Talk } from './talks';

interface OlderTalks {
  /** Newest first. */
  talks: Talk[];
  hasMore: boolean;
  isLoading: boolean;
  loadMore: () => void;
}

/** Loads, a page at a time, the talks from before those that the phone syncs. */
export function useOlderTalks(): OlderTalks {
  const { engine, isDemo } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const today = useAppSelector(selectToday);
  const firstSyncedDate = useAppSelector(state => selectTalks(state)[0]?.date ?? today);
  // Fixed, so that the offsets of the pages stay valid.
  const [before] = useState(firstSyncedDate < today ? firstSyncedDate : today);
  const [{ talks, hasMore }, setLoaded] = useState({ talks: [] as Talk[], hasMore: !isDemo });

  async function loadPage(): Promise<void> {
    const page = await engine.send(
      buildRequest('get', '/parts/talks', { query: { before, offset: talks.length } }),
    );
    setLoaded({ talks: [...talks, ...page.talks], hasMore: page.hasMore });
  }

  return { talks, hasMore, isLoading: isRunning, loadMore: () => runAction(loadPage) };
}
