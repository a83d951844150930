import { type ReactElement, useMemo } from 'react';

import type { Meeting, Part } from '../../api/types';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { getPositionId, type PositionKey } from '../schedules/positions';
import { listPartAssignments } from './assignment';
import { CandidateSheet } from './CandidateSheet';
import { Roster } from './Roster';
import { selectRoster } from './selectors';

interface PartAssigneePickerProps {
  meeting: Meeting;
  /** May hold a form's unsaved values, or be a part that does not exist yet. */
  part: Part;
  position: PositionKey;
  /** Called after the user has confirmed any conflict. The picker then calls `onClose`. */
  onSelect: (personId: string | null) => void;
  onClose: () => void;
}

function buildRosterWithPart(tables: Tables, meeting: Meeting, part: Part): Roster {
  const partOrder = [...new Set([...meeting.partOrder, part.id])];
  return new Roster({
    ...tables,
    meetings: { ...tables.meetings, [meeting.id]: { ...meeting, partOrder } },
    parts: { ...tables.parts, [part.id]: part },
  });
}

export function PartAssigneePicker({
  meeting,
  part,
  position,
  ...sheetProps
}: PartAssigneePickerProps): ReactElement | null {
  const tables = useAppSelector(selectTables);
  const savedRoster = useAppSelector(selectRoster);
  const positionId = getPositionId(part.id, position);
  const { roster, assignment } = useMemo(() => {
    const isSaved = tables.meetings[meeting.id] === meeting && tables.parts[part.id] === part;
    return {
      roster: isSaved ? savedRoster : buildRosterWithPart(tables, meeting, part),
      assignment: listPartAssignments(meeting, part).find(({ key }) => key === positionId),
    };
  }, [tables, savedRoster, meeting, part, positionId]);
  return assignment ? <CandidateSheet roster={roster} assignment={assignment} {...sheetProps} /> : null;
}
