import { useState } from 'react';

import { type ErrorInfo, getErrorInfo } from '../../api/errors';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { usePlatform } from '../../platform/context';
import type { PickedFile } from '../../platform/types';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

export type ImportKind = 'people' | 'reports';
export type ImportOptions = Schemas['ImportOptions'];
export type ImportPreview = Schemas['ImportPreview'];

const DEFAULT_OPTIONS: ImportOptions = { sheetName: null, hasHeader: true, overrides: [], dateOrder: null };

export interface ImportDraft {
  file: PickedFile;
  options: ImportOptions;
  preview: ImportPreview;
}

interface FileImport {
  draft?: ImportDraft;
  /** The last step's failure. `draft` is then as it was before that step. */
  error?: ErrorInfo;
  isBusy: boolean;
  isImported: boolean;
  chooseFile: () => Promise<unknown>;
  changeOptions: (changes: Partial<ImportOptions>) => Promise<unknown>;
  confirmImport: () => Promise<unknown>;
}

/** The steps of an import. The server keeps no file, so each request carries it again. */
export function useFileImport(kind: ImportKind): FileImport {
  const { engine } = useWorkspace();
  const { pickFile } = usePlatform();
  const { isRunning, runAction } = useAsyncAction();
  const [draft, setDraft] = useState<ImportDraft>();
  const [error, setError] = useState<ErrorInfo>();
  const [isImported, setIsImported] = useState(false);

  // An error about a file stays on screen, where a toast would be gone before the file is corrected.
  function runStep(step: () => Promise<void>): Promise<boolean> {
    setError(undefined);
    return runAction(() => step().catch(cause => setError(getErrorInfo(cause))));
  }

  async function loadPreview(file: PickedFile, options: ImportOptions): Promise<void> {
    const preview = await engine.send(
      buildRequest('post', `/imports/${kind}/preview`, { body: { file, options } }),
    );
    setDraft({ file, options, preview });
  }

  return {
    draft,
    error,
    isBusy: isRunning,
    isImported,
    chooseFile: () =>
      runStep(async () => {
        const file = await pickFile();
        if (file) {
          await loadPreview(file, DEFAULT_OPTIONS);
        }
      }),
    changeOptions: async changes =>
      draft && runStep(() => loadPreview(draft.file, { ...draft.options, ...changes })),
    confirmImport: async () =>
      draft &&
      runStep(async () => {
        await engine.send(
          buildRequest('post', `/imports/${kind}`, { body: { file: draft.file, options: draft.options } }),
        );
        setIsImported(true);
      }),
  };
}
