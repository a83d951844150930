import type { ReactElement } from 'react';

import { FieldError } from '../../components/form/FieldFrame';
import { useAppSelector, useDescribeError } from '../../store/hooks';
import { selectSignupError } from './selectors';

/** Says why a queued signup or withdrawal was refused, such as a slot that filled meanwhile. */
export function SignupError({ slotId }: { slotId: string }): ReactElement | null {
  const describeError = useDescribeError();
  const error = useAppSelector(state => selectSignupError(state, slotId));
  return error ? <FieldError message={describeError(error)} /> : null;
}
