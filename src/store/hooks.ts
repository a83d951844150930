import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { getErrorInfo, type ErrorInfo } from '../api/errors';
import type { Right } from '../api/types';
import { showErrorToast } from '../components/toast';
import { useLocale } from '../i18n';
import { translateError } from '../i18n/errors';
import { getFullName } from '../lib/names';
import { useRequiredContext } from '../lib/useRequiredContext';
import { getDefinition, type MutationDefinition } from '../sync/mutation';
import { isUnsent } from '../sync/MutationQueue';
import { type CollectionName, findRecord, type Tables } from '../sync/tables';
import { selectHasRight, selectTables } from './selectors';
import type { RootState } from './store';
import { type Workspace, WorkspaceContext } from './workspace';

export const useAppSelector = useSelector.withTypes<RootState>();

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useTable<Name extends CollectionName>(name: Name): Tables[Name] {
  return useAppSelector(state => state.sync.tables[name]);
}

export function useHasRight(right: Right): boolean {
  return useAppSelector(state => selectHasRight(state, right));
}

/** True while an edit to the record waits for a connection. */
export function useIsWaiting(recordId: string | undefined): boolean {
  const { registry } = useWorkspace();
  return useAppSelector(
    ({ sync }) =>
      sync.syncError !== null &&
      recordId !== undefined &&
      sync.mutations.some(
        mutation =>
          isUnsent(mutation) &&
          getDefinition(registry, mutation.type).getRecordIds(mutation.payload).includes(recordId),
      ),
  );
}

/** Returns a function that translates an error; `{{name}}` is the person in its `details.personId`. */
export function useDescribeError(): (error: ErrorInfo) => string {
  const { store } = useWorkspace();
  const locale = useLocale();
  return useCallback(
    error => {
      const person = findRecord(
        selectTables(store.getState()).people,
        error.details.personId as string | undefined,
      );
      return translateError(
        { ...error, details: { name: person ? getFullName(person) : '', ...error.details } },
        locale,
      );
    },
    [store, locale],
  );
}

/** Queues an edit for each payload. Resolves to false, after telling the user why, if they could not be stored. */
export type SubmitMutation = <Payload>(
  definition: MutationDefinition<Payload>,
  ...payloads: NoInfer<Payload>[]
) => Promise<boolean>;

/** For an immediate action, such as a tap on a row. It is based on the data shown at that moment. */
export function useSubmitMutation(baseVersion?: number): SubmitMutation {
  const { engine } = useWorkspace();
  const describeError = useDescribeError();
  return useCallback(
    async (definition, ...payloads) => {
      try {
        await engine.submit(definition, payloads, baseVersion);
        return true;
      } catch (error) {
        showErrorToast(describeError(getErrorInfo(error)));
        return false;
      }
    },
    [engine, baseVersion, describeError],
  );
}

/** For a form, whose edit is based on the data shown when it opened. */
export function useSubmitFormMutation(): SubmitMutation {
  const { store } = useWorkspace();
  const [baseVersion] = useState(() => store.getState().sync.version);
  return useSubmitMutation(baseVersion);
}
