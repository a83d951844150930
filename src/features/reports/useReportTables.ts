import { useEffect, useMemo, useState } from 'react';

import { type ErrorInfo, getErrorInfo } from '../../api/errors';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import type { SyncEngine } from '../../sync/SyncEngine';
import { rebuildTables, type Tables } from '../../sync/tables';
import { getFirstSyncedMonth } from './months';

const MONTH_COLLECTIONS = ['serviceReports', 'monthLocks', 'lockedTotals', 'attendanceCounts'] as const;

type MonthCollections = Schemas['MonthCollections'];

interface History {
  fromMonth: string;
  version: number;
  months: MonthCollections[];
}

export interface ReportTables {
  /** The synced tables, with the fetched older months added. */
  tables: Tables;
  /** False until `tables` reaches back to the requested month. */
  isComplete: boolean;
  /** The congregation version that every record in `tables` has reached. */
  version: number;
  error: ErrorInfo | undefined;
  retry: () => void;
}

async function fetchMonths(
  engine: SyncEngine,
  fromMonth: string,
  before: string,
): Promise<MonthCollections[]> {
  const { months, nextBefore } = await engine.send(buildRequest('get', '/reports', { query: { before } }));
  const olderMonths =
    nextBefore && nextBefore > fromMonth ? await fetchMonths(engine, fromMonth, nextBefore) : [];
  return [...olderMonths, ...Object.values(months)];
}

function addHistory(tables: Tables, months: MonthCollections[]): Tables {
  const synced = Object.fromEntries(MONTH_COLLECTIONS.map(name => [name, Object.values(tables[name])]));
  return rebuildTables(tables, [...months, synced], MONTH_COLLECTIONS);
}

/** Returns the tables from `fromMonth` on, and fetches those of the months that are not synced. */
export function useReportTables(fromMonth: string): ReportTables {
  const { engine, isDemo } = useWorkspace();
  const syncedTables = useAppSelector(selectTables);
  const version = useAppSelector(state => state.sync.version);
  const firstSyncedMonth = getFirstSyncedMonth(useAppSelector(selectToday));
  const [history, setHistory] = useState<History>();
  const [error, setError] = useState<ErrorInfo>();
  const [attemptCount, setAttemptCount] = useState(0);
  const needsHistory = fromMonth < firstSyncedMonth && !isDemo;

  useEffect(() => {
    let isCurrent = true;
    if (needsHistory) {
      fetchMonths(engine, fromMonth, firstSyncedMonth).then(
        months => isCurrent && setHistory({ fromMonth, version, months }),
        thrown => isCurrent && setError(getErrorInfo(thrown)),
      );
    }
    return () => {
      isCurrent = false;
      setError(undefined);
    };
  }, [engine, needsHistory, fromMonth, firstSyncedMonth, version, attemptCount]);

  const usedHistory = needsHistory && history && history.fromMonth <= fromMonth ? history : undefined;
  const tables = useMemo(
    () => (usedHistory ? addHistory(syncedTables, usedHistory.months) : syncedTables),
    [syncedTables, usedHistory],
  );
  return {
    tables,
    isComplete: !needsHistory || usedHistory !== undefined,
    version: usedHistory?.version ?? version,
    error,
    retry: () => setAttemptCount(count => count + 1),
  };
}
