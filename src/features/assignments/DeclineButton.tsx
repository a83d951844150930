import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitMutation } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { describeAssignment } from './describeAssignment';
import { withdrawDecline } from './mutations';
import type { Assignment } from './personAssignments';
import { selectMyDecline } from './selectors';

interface DeclineButtonProps {
  assignment: Assignment;
  isCompact?: boolean;
}

/** Opens the decline form for one of the viewer's assignments, or withdraws its decline. */
export function DeclineButton({ assignment, isCompact }: DeclineButtonProps): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const submitMutation = useSubmitMutation();
  const decline = useAppSelector(state => selectMyDecline(state, assignment));
  const { title } = describeAssignment(assignment, locale, useAppSelector(selectTables));
  const label = locale.t(decline ? 'assignments.decline.withdraw' : 'assignments.decline.action');
  return (
    <Button
      variant={isCompact ? 'text' : 'outline'}
      isCompact={isCompact}
      label={label}
      accessibilityLabel={joinDetails([label, title, locale.formatDate(assignment.date, 'dayMonth')])}
      onPress={() =>
        decline
          ? submitMutation(withdrawDecline, { id: decline.id })
          : navigation.navigate('DeclineForm', { assignmentKey: assignment.key })
      }
    />
  );
}
