import { type ReactElement, useState } from 'react';

import type { Meeting, Part } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { PartAssigneePicker } from '../planning/AssigneePicker';
import { selectLastUsedDate } from '../planning/selectors';
import { getRoomName } from './agenda';
import { clonePart } from './partForm';
import { listPositions, type Position, setPositionPersonId } from './positions';

interface PositionRowProps {
  meeting: Meeting;
  position: Position;
  showsRoom: boolean;
  onPress: () => void;
}

function PositionRow({
  meeting,
  position: { personId, role, room, field },
  showsRoom,
  onPress,
}: PositionRowProps): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const name = getPersonName(useTable('people'), personId, locale);
  const lastUsedDate = useAppSelector(
    state => personId && selectLastUsedDate(state, personId, role.eligibility, meeting.date),
  );
  const details = name
    ? [
        t(`schedules.roles.${role.name}`),
        lastUsedDate
          ? t('schedules.part.lastUsed', { date: formatDate(lastUsedDate, 'dayMonthShort') })
          : t('schedules.part.firstTime'),
      ]
    : [field === 'assistantId' && t('common.optional')];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || t(`schedules.choose.${role.name}`)}
      titleColor={name ? 'text' : 'accent'}
      subtitle={joinDetails([showsRoom && getRoomName(room, t), ...details])}
      onPress={onPress}
    />
  );
}

interface PartPeopleProps {
  meeting: Meeting;
  /** The form's unsaved values. */
  part: Part;
  onChange: (part: Part) => void;
}

/** The part form's row for each position. */
export function PartPeople({ meeting, part, onChange }: PartPeopleProps): ReactElement | null {
  const { t } = useLocale();
  const [picked, setPicked] = useState<Position>();
  const positions = listPositions(meeting, part);

  function selectPerson(position: Position, personId: string | null): void {
    const changed = clonePart(part);
    setPositionPersonId(changed, position, personId);
    onChange(changed);
  }

  if (positions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('schedules.part.people')} />
      <RowCard>
        {positions.map(position => (
          <PositionRow
            key={`${position.room}:${position.field}`}
            meeting={meeting}
            position={position}
            showsRoom={positions.some(({ room }) => room > 0)}
            onPress={() => setPicked(position)}
          />
        ))}
      </RowCard>
      {picked && (
        <PartAssigneePicker
          meeting={meeting}
          part={part}
          position={picked}
          onSelect={personId => selectPerson(picked, personId)}
          onClose={() => setPicked(undefined)}
        />
      )}
    </>
  );
}
