import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 400;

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
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [count, tabCount]);
  return count;
}
