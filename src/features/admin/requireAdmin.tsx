import type { ReactElement } from 'react';

import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppSelector } from '../../store/hooks';
import { selectIsAdmin } from '../../store/selectors';

type ScreenComponent<Props> = (props: Props) => ReactElement;

/** Replaces `Component` with the no-permission state for everyone but admins. */
export function requireAdmin<Props extends object>(
  Component: ScreenComponent<Props>,
): ScreenComponent<Props> {
  return function AdminScreen(props) {
    return useAppSelector(selectIsAdmin) ? (
      <Component {...props} />
    ) : (
      <UnavailableScreen reason="forbidden" />
    );
  };
}
