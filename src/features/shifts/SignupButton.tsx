import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import type { Shift } from './shiftRules';
import { formatSlotTimes } from './shiftText';
import { useSignupActions, useSignupStatus } from './useSignupActions';

const LABEL_KEYS = { open: 'shifts.signUp', full: 'shifts.full', signedUp: 'shifts.withdraw' } as const;

/** Sign up, Full or Withdraw. Renders nothing when the viewer can do none of these. */
export function SignupButton({
  shift,
  isCompact,
}: {
  shift: Shift;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useLocale();
  const viewerId = useAppSelector(selectViewerId);
  const status = useSignupStatus(shift);
  const { addPerson, removePerson } = useSignupActions(shift);
  if (status !== 'open' && status !== 'full' && status !== 'signedUp') {
    return null;
  }
  const label = t(LABEL_KEYS[status]);
  const signUpVariant = isCompact && shift.slot.kind === 'field_service_meeting' ? 'outline' : 'primary';
  const withdrawVariant = isCompact ? 'text' : 'outline';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${formatSlotTimes(shift.slot)}, ${shift.slot.location}`}
      variant={status === 'signedUp' ? withdrawVariant : signUpVariant}
      isCompact={isCompact}
      isDisabled={status === 'full'}
      onPress={() => (status === 'signedUp' ? removePerson(viewerId) : addPerson(viewerId))}
    />
  );
}
