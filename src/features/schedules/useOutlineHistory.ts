import { useEffect, useState } from 'react';

import { buildRequest } from '../../api/request';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { filterByOutline, selectTalks, type Talk } from './talks';

const LOOKUP_DELAY_MS = 400;

interface OutlineHistory {
  previous?: Talk;
  next?: Talk;
  /** False while only the synced years have been searched, as they are offline. */
  isComplete: boolean;
}

/** Finds the talks with `outlineNumber` before and after `date`. It asks the server for the older years. */
export function useOutlineHistory(outlineNumber: number | null, date: string): OutlineHistory {
  const { engine } = useWorkspace();
  const talks = filterByOutline(useAppSelector(selectTalks), outlineNumber);
  const syncedPrevious = talks.filter(talk => talk.date < date).at(-1);
  const [lookup, setLookup] = useState<{ outlineNumber: number; talk?: Talk }>();
  const needsLookup = !syncedPrevious;

  useEffect(() => {
    if (!outlineNumber || !needsLookup) {
      return undefined;
    }
    const timer = setTimeout(() => {
      engine.send(buildRequest('get', '/parts/talks', { query: { before: date, outlineNumber } })).then(
        page => setLookup({ outlineNumber, talk: filterByOutline(page.talks, outlineNumber)[0] }),
        () => setLookup(undefined),
      );
    }, LOOKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [engine, outlineNumber, date, needsLookup]);

  const currentLookup = lookup?.outlineNumber === outlineNumber ? lookup : undefined;
  return {
    previous: syncedPrevious ?? currentLookup?.talk,
    next: talks.find(talk => talk.date > date),
    isComplete: currentLookup !== undefined,
  };
}
