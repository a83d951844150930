import type { ReactElement } from 'react';

import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useHasRight } from '../../store/hooks';

/** Wraps a screen that only elders with the reports right can open. */
export function withReportsRight<Props extends object>(
  GuardedScreen: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  return function ReportsRightGuard(props) {
    return useHasRight('reports') ? <GuardedScreen {...props} /> : <UnavailableScreen reason="forbidden" />;
  };
}
