import { useRef, useState } from 'react';

import { getErrorInfo } from '../api/errors';
import { showErrorToast } from '../components/toast';
import { useDescribeError } from './hooks';

export interface AsyncAction {
  isRunning: boolean;
  /** Ignores a call while another runs. A failure is shown as a toast and resolves to false. */
  runAction: (action: () => Promise<unknown>) => Promise<boolean>;
}

/** For an action that the user waits for, such as `engine.send(request)`. */
export function useAsyncAction(): AsyncAction {
  const describeError = useDescribeError();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a double tap.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
      return true;
    } catch (error) {
      showErrorToast(describeError(getErrorInfo(error)));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
