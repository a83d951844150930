import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';

import { UnavailableScreen } from '../components/UnavailableScreen';
import { useAppSelector } from '../store/hooks';
import { selectHasRight, selectIsAdmin } from '../store/selectors';
import type { RootState } from '../store/store';

type ScreenComponent<Props> = (props: Props) => ReactElement;
type ScreenGuard = <Props extends object>(Component: ScreenComponent<Props>) => ScreenComponent<Props>;

/** The guard is memoized, because a route's getter calls it on each render. */
function createScreenGuard(selectIsAllowed: (state: RootState) => boolean): ScreenGuard {
  const guardScreen: ScreenGuard = Component =>
    function GuardedScreen(props) {
      return useAppSelector(selectIsAllowed) ? (
        <Component {...props} />
      ) : (
        <UnavailableScreen reason="forbidden" />
      );
    };
  return weakMapMemoize(guardScreen);
}

export const requireAdmin = createScreenGuard(selectIsAdmin);
export const requireReportsRight = createScreenGuard(state => selectHasRight(state, 'reports'));
