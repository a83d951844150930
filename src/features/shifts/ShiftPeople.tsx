import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useHasRight, useTable } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { PersonPicker } from './PersonPicker';
import { countFreeSpots, type Shift } from './shiftRules';
import { useSignupActions } from './useSignupActions';

/** The conductor and those signed up. An elder with the right adds and removes people here. */
export function ShiftPeople({ shift }: { shift: Shift }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { slot, signups } = shift;
  const people = useTable('people');
  const declines = Object.values(useTable('declines')).filter(
    ({ targetId, date }) => targetId === slot.id && date === slot.date,
  );
  const viewerId = useAppSelector(selectViewerId);
  const canManage = useHasRight('shifts');
  const { addPerson, removePerson } = useSignupActions(shift);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const count = countFreeSpots(shift);

  function renderPerson(personId: string, isConductor: boolean): ReactElement {
    const name = getPersonName(people, personId, locale);
    const hasDeclined = declines.some(decline => decline.personId === personId);
    return (
      <ListRow
        key={`${personId}:${isConductor}`}
        hasAvatar
        title={name}
        subtitle={joinDetails([
          isConductor && t('schedules.roles.conductor'),
          hasDeclined && t('assignments.decline.action'),
        ])}
        isHighlighted={personId === viewerId}
        trailing={personId === viewerId && <Badge label={t('common.you')} />}
        accessory={
          canManage &&
          !isConductor && (
            <IconButton
              icon="remove-circle-outline"
              color="primaryText"
              label={`${t('common.remove')}: ${name}`}
              onPress={() => removePerson(personId)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t('shifts.signupsOfCapacity', { signupCount: signups.length, capacity: slot.capacity })}
      />
      <RowCard>
        {slot.conductorId && renderPerson(slot.conductorId, true)}
        {signups.map(signup => renderPerson(signup.personId, false))}
        {count > 0 &&
          (canManage ? (
            <ListRow
              leading={<Avatar />}
              title={t('shifts.addPerson')}
              titleColor="accent"
              subtitle={t('shifts.spotsLeft', { count })}
              onPress={() => setIsPickerOpen(true)}
            />
          ) : (
            <ListRow
              leading={<Avatar icon="person-outline" />}
              title={t('shifts.spotsLeft', { count })}
              titleColor="textMuted"
            />
          ))}
      </RowCard>
      {isPickerOpen && (
        <PersonPicker shift={shift} onSelect={addPerson} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
