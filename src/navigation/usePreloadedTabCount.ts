import { startTransition, useEffect, useState } from 'react';

/** Long enough for Home to be painted. */
const FIRST_PRELOAD_DELAY_MS = 50;
const PRELOAD_INTERVAL_MS = 600;

/**
 * Counts from 1 up to `tabCount` after launch, so that the tabs mount one at a time in the background
 * and not on their first tap. The second tab is the usual first tap, so it mounts before a user can react.
 * The others mount in transitions, which a touch interrupts.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (count >= tabCount) {
      return undefined;
    }
    const preloadTab = (): void => setCount(count + 1);
    const timer =
      count === 1
        ? setTimeout(preloadTab, FIRST_PRELOAD_DELAY_MS)
        : setTimeout(() => startTransition(preloadTab), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [count, tabCount]);
  return count;
}
