import { useCallback, useEffect, useState } from 'react';

import { getErrorInfo } from '../../api/errors';
import { useLocale } from '../../i18n';
import { translateError } from '../../i18n/errors';

export interface ResponseState<Response> {
  response?: Response;
  error?: string;
  /** Keeps the previous response until the new one arrives. */
  reload: () => void;
}

/** Calls `load` on mount and whenever it changes, so it must be memoized. */
export function useResponse<Response>(load: () => Promise<Response>): ResponseState<Response> {
  const locale = useLocale();
  const [state, setState] = useState<{ response?: Response; failure?: unknown }>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      response => isCurrent && setState({ response }),
      failure => isCurrent && setState({ failure }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const reload = useCallback(() => {
    setState(({ response }) => ({ response }));
    setReloadCount(count => count + 1);
  }, []);

  const error = state.failure ? translateError(getErrorInfo(state.failure), locale) : undefined;
  return { response: state.response, error, reload };
}
