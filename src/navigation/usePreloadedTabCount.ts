import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 600;

/**
 * Counts from 1 up to `tabCount` after launch, so that the tabs mount one at a time in the background
 * and not on their first tap. Each step is a transition, which a touch interrupts.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count >= tabCount) {
      return undefined;
    }
    // The second tab is the usual first tap, so it does not wait.
    const delayMs = count === 1 ? 0 : PRELOAD_INTERVAL_MS;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), delayMs);
    return () => clearTimeout(timer);
  }, [count, tabCount]);
  return count;
}
