import { type ReactElement, useMemo, useState } from 'react';

import type { Duty } from '../../api/types';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitFormMutation, useTable } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { buildDutyAssignment } from '../planning/assignment';
import { CandidateSheet } from '../planning/CandidateSheet';
import { selectRoster } from '../planning/selectors';
import { isCleanedByGroups } from './cleaningRotation';
import { createOccurrenceLister } from './dutyDates';
import { isDutyOpen } from './dutyTypes';
import { GroupPickerSheet } from './GroupPickerSheet';
import { assignDuties } from './mutations';

type AssigneeKind = 'group' | 'person';

function Picker({ duty, onClose }: { duty: Duty; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const submitMutation = useSubmitFormMutation();
  const tables = useAppSelector(selectTables);
  const roster = useAppSelector(selectRoster);
  const assignment = useMemo(
    () => buildDutyAssignment(duty, createOccurrenceLister(tables)(duty)),
    [duty, tables],
  );
  const isCleaning = duty.type === 'cleaning';
  const [kind, setKind] = useState<AssigneeKind>(() =>
    duty.groupId || (isCleaning && isDutyOpen(duty) && isCleanedByGroups(tables)) ? 'group' : 'person',
  );
  const header = isCleaning && (
    <SegmentedControl
      options={(['group', 'person'] as const).map(value => ({ value, label: t(`duties.picker.${value}`) }))}
      value={kind}
      onChange={setKind}
    />
  );

  function assignDuty(personId: string | null, groupId: string | null): void {
    void submitMutation(assignDuties, { assignments: [{ dutyId: duty.id, personId, groupId }] });
  }

  return kind === 'group' ? (
    <GroupPickerSheet
      duty={duty}
      header={header}
      onSelect={groupId => assignDuty(null, groupId)}
      onClose={onClose}
    />
  ) : (
    <CandidateSheet
      roster={roster}
      assignment={assignment}
      header={header}
      onSelect={personId => assignDuty(personId, null)}
      onClose={onClose}
    />
  );
}

/** Ranks people, or groups for cleaning, and assigns the chosen one. Renders nothing once the duty is deleted. */
export function DutyAssigneePicker({
  dutyId,
  onClose,
}: {
  dutyId: string;
  onClose: () => void;
}): ReactElement | null {
  const duty = useTable('duties')[dutyId];
  return duty ? <Picker duty={duty} onClose={onClose} /> : null;
}
