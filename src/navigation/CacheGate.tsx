import type { ReactElement } from 'react';

import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useAppSelector } from '../store/hooks';
import { LAUNCH_SCREEN_NAMES } from '../sync/deferredPartitions';

export interface ScreenGateProps {
  screenName: string;
  children: ReactElement;
}

/** Keeps a screen from mounting on part of the cache, which would give it wrong totals or an empty map. */
export function CacheGate({ screenName, children }: ScreenGateProps): ReactElement {
  const isWaiting = useAppSelector(({ sync }) => sync.isPartial && !LAUNCH_SCREEN_NAMES.includes(screenName));
  return isWaiting ? (
    <Screen isRoot>
      <LoadingState />
    </Screen>
  ) : (
    children
  );
}
