import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { DeclineButton } from '../assignments/DeclineButton';
import { DeclineStatus } from '../assignments/DeclineStatus';
import { selectMyAssignments } from '../assignments/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { CancelShiftSheet } from './CancelShiftSheet';
import { selectShift } from './selectors';
import { ShiftPeople } from './ShiftPeople';
import type { Shift } from './shiftRules';
import { formatSlotTimes } from './shiftText';
import { SignupButton } from './SignupButton';
import { SignupError } from './SignupError';
import { useSignupStatus } from './useSignupActions';

function ShiftDetails({ shift }: { shift: Shift }): ReactElement {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const canManage = useHasRight('shifts');
  const status = useSignupStatus(shift);
  const [isCancelling, setIsCancelling] = useState(false);
  const { slot } = shift;
  const assignment = useAppSelector(selectMyAssignments).find(({ targetId }) => targetId === slot.id);
  const hasSignupButton = status === 'open' || status === 'full' || status === 'signedUp';

  return (
    <Screen
      overline={t(`assignments.shiftKinds.${slot.kind}`)}
      title={slot.location}
      actions={
        canManage && (
          <>
            <IconButton
              icon="create-outline"
              label={t('shifts.edit')}
              onPress={() => navigation.navigate('ShiftForm', { slotId: slot.id })}
            />
            <IconButton
              icon="trash-outline"
              color="primaryText"
              label={t('shifts.cancellation.open')}
              onPress={() => setIsCancelling(true)}
            />
          </>
        )
      }
      footer={
        hasSignupButton ? (
          <SignupButton shift={shift} />
        ) : (
          assignment && <DeclineButton assignment={assignment} />
        )
      }
    >
      <RowCard>
        <ListRow
          icon="calendar-outline"
          title={capitalizeText(formatDate(slot.date, 'weekdayDayMonth'))}
          subtitle={joinDetails([formatSlotTimes(slot), slot.repeatRuleId && t('shifts.weekly')])}
          trailing={<WaitingBadge recordId={slot.id} />}
        >
          {assignment && <DeclineStatus assignment={assignment} />}
        </ListRow>
      </RowCard>
      <SignupError slotId={slot.id} />
      {status === 'signedUp' && (
        <Banner icon="information-circle-outline" color="accent" message={t('shifts.withdrawalHint')} />
      )}
      {status === 'withdrawalClosed' && (
        <Banner icon="time-outline" message={t('shifts.errors.withdrawal_closed')} />
      )}
      {status === 'started' && (
        <Banner icon="time-outline" color="textMuted" message={t('shifts.errors.shift_started')} />
      )}
      <ShiftPeople shift={shift} />
      {isCancelling && (
        <CancelShiftSheet
          slot={slot}
          onCancelled={navigation.goBack}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}

export function ShiftScreen({ route }: StaticScreenProps<{ slotId: string }>): ReactElement {
  const shift = useAppSelector(state => selectShift(state, route.params.slotId));
  return shift ? <ShiftDetails shift={shift} /> : <UnavailableScreen reason="missing" />;
}
