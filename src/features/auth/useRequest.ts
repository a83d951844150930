import { useRef, useState } from 'react';

import { getErrorInfo } from '../../api/errors';
import { useLocale } from '../../i18n';
import { translateError } from '../../i18n/errors';

interface RequestState {
  isRunning: boolean;
  error: string | undefined;
  clearError: () => void;
  /** Ignores a call while another runs. Resolves to whether `request` succeeded. */
  runRequest: (request: () => Promise<unknown>) => Promise<boolean>;
}

/** For a request whose failure stays on screen beside the input. It needs no signed-in workspace. */
export function useRequest(): RequestState {
  const locale = useLocale();
  const [state, setState] = useState<{ isRunning: boolean; error?: string }>({ isRunning: false });
  const isRunningRef = useRef(false);

  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setState({ isRunning: true });
    const error = await request().then(
      () => undefined,
      failure => translateError(getErrorInfo(failure), locale),
    );
    isRunningRef.current = false;
    setState({ isRunning: false, error });
    return error === undefined;
  }

  return {
    isRunning: state.isRunning,
    error: state.error,
    clearError: () => setState(current => ({ ...current, error: undefined })),
    runRequest,
  };
}
