import type { ReactElement } from 'react';

import { OptionSheet } from '../../components/OptionSheet';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectActivePeople } from '../people/selectors';
import { findAbsence } from './conflicts';
import { isParticipant, type Shift } from './shiftRules';

interface PersonPickerProps {
  shift: Shift;
  onSelect: (personId: string) => void;
  onClose: () => void;
}

/** Lists the active people who are not on `shift`, with their absence on its date. */
export function PersonPicker({ shift, onSelect, onClose }: PersonPickerProps): ReactElement {
  const locale = useLocale();
  const { t, formatDateRange } = locale;
  const absences = useTable('absences');
  const options = useAppSelector(state => selectActivePeople(state, locale))
    .filter(person => !isParticipant(shift, person.id))
    .map(person => {
      const absence = findAbsence(absences, person.id, shift.slot.date);
      const description =
        absence && t('shifts.away', { dates: formatDateRange(absence.startDate, absence.endDate) });
      return { value: person.id, label: getFullName(person), description };
    });
  return (
    <OptionSheet title={t('shifts.addPerson')} options={options} onSelect={onSelect} onClose={onClose} />
  );
}
