import { createAppSelector, selectViewerId } from '../../store/selectors';
import { type ReportPayload, submitReport } from './reportMutations';

/** The viewer's own reports that are in the queue, sent or refused. */
export const selectOwnQueuedReports = createAppSelector(
  [state => state.sync.mutations, selectViewerId],
  (mutations, viewerId) =>
    mutations
      .filter(mutation => mutation.type === submitReport.type)
      .map(mutation => ({ mutation, values: (mutation.payload as ReportPayload).values }))
      .filter(({ values }) => values.personId === viewerId),
);
