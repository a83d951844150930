import { useState } from 'react';

import { useWorkspace } from '../../store/hooks';
import type { Workspace } from '../../store/workspace';
import type { Proposal } from './proposal';

/** An auto-assignment in the Planner, which can be reviewed, undone or published. */
export interface Run {
  proposal: Proposal;
  meetingIds: string[];
}

const lastRuns = new WeakMap<Workspace, Run | undefined>();

/** State that outlives the Planner, which closes when the user opens a meeting. It ends with the workspace. */
export function useLastRun(): [Run | undefined, (run: Run | undefined) => void] {
  const workspace = useWorkspace();
  const [run, setRun] = useState(lastRuns.get(workspace));

  function storeRun(nextRun: Run | undefined): void {
    lastRuns.set(workspace, nextRun);
    setRun(nextRun);
  }

  return [run, storeRun];
}
