import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitMutation } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { DutyAssigneePicker } from '../duties/DutyAssigneePicker';
import { PartAssigneePicker } from '../planning/AssigneePicker';
import { assignPositions } from '../schedules/mutations';
import { hasSingleAssignee } from './declines';
import { describeAssignment } from './describeAssignment';
import { acknowledgeDecline } from './mutations';
import type { OpenDecline } from './selectors';
import { useOpenTarget } from './useOpenTarget';

/** Opens the picker for a declined part or duty. Group cleaning and shifts may need no replacement. */
export function ReplacementSheet({
  decline,
  assignment,
  onClose,
}: OpenDecline & { onClose: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const submitMutation = useSubmitMutation();
  const openTarget = useOpenTarget();

  if (assignment.targetType === 'part') {
    const { meeting, part, position } = assignment;
    const { room, field } = position;
    return (
      <PartAssigneePicker
        meeting={meeting}
        part={part}
        position={position}
        onSelect={personId =>
          submitMutation(assignPositions, { assignments: [{ partId: part.id, room, field, personId }] })
        }
        onClose={onClose}
      />
    );
  }
  if (assignment.targetType === 'duty' && hasSingleAssignee(assignment)) {
    return <DutyAssigneePicker dutyId={assignment.targetId} onClose={onClose} />;
  }
  return (
    <ActionSheet
      title={describeAssignment(assignment, locale, tables).title}
      subtitle={locale.formatDate(assignment.date, 'weekdayDayMonth')}
      onClose={onClose}
      actions={[
        {
          icon: 'calendar-outline',
          label: t('assignments.declines.open'),
          onPress: () => openTarget(assignment),
        },
        {
          icon: 'checkmark-circle-outline',
          label: t('assignments.declines.acknowledge'),
          onPress: () => submitMutation(acknowledgeDecline, { id: decline.id }),
        },
      ]}
    />
  );
}
