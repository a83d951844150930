import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { getFullName } from '../../lib/names';
import { useAppSelector, useSubmitFormMutation, useTable } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { getPersonName, selectActivePeople } from '../people/selectors';
import type { Absence } from './absences';
import { AffectedAssignments } from './AffectedAssignments';
import { createAbsence, deleteAbsence, updateAbsence } from './mutations';

const REQUIRED = { isRequired: true };

interface AbsenceValues {
  personId: string | null;
  startDate: string | null;
  endDate: string | null;
  note: string;
}

/** Without `absence` and `personId`, the form asks for the person. */
function AbsenceForm({ absence, personId }: { absence?: Absence; personId?: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const today = useAppSelector(selectToday);
  const people = useTable('people');
  const activePeople = useAppSelector(state => selectActivePeople(state, locale));
  const { startDate = null, endDate = null, note = '' } = absence ?? {};
  const form = useForm<AbsenceValues>({
    defaultValues: { personId: personId ?? null, startDate, endDate, note },
  });
  const shown = useWatch({ control: form.control }) as AbsenceValues;

  function validateEndDate(values: AbsenceValues): string | undefined {
    if (values.startDate && values.endDate && values.endDate < values.startDate) {
      return t('absences.endBeforeStart');
    }
    return values.endDate && values.endDate < today ? t('absences.errors.absence_in_past') : undefined;
  }

  // Validation has already required the person and both dates.
  function saveAbsence(entered: AbsenceValues): Promise<boolean> {
    const values = { startDate: entered.startDate!, endDate: entered.endDate!, note: entered.note.trim() };
    return absence
      ? submitMutation(updateAbsence, { id: absence.id, values })
      : submitMutation(createAbsence, { id: generateId(), personId: entered.personId!, ...values });
  }

  async function deleteWithUndo(deleted: Absence): Promise<boolean> {
    const isDeleted = await submitMutation(deleteAbsence, { id: deleted.id });
    if (isDeleted) {
      showToast(t('absences.deleted'), {
        label: t('common.undo'),
        onPress: () => submitMutation(createAbsence, { ...deleted, id: generateId() }),
      });
    }
    return isDeleted;
  }

  return (
    <FormScreen
      form={form}
      title={t('absences.title')}
      subtitle={getPersonName(people, personId, locale)}
      onSubmit={saveAbsence}
      deleteAction={absence && { label: t('absences.delete'), onDelete: () => deleteWithUndo(absence) }}
    >
      <FormFields<AbsenceValues>
        form={form}
        fields={[
          !personId && {
            kind: 'select',
            name: 'personId',
            label: t('absences.person'),
            rules: REQUIRED,
            options: activePeople.map(person => ({ value: person.id, label: getFullName(person) })),
          },
          {
            kind: 'date',
            name: 'startDate',
            label: t('absences.startDate'),
            rules: REQUIRED,
            initialValue: today,
          },
          {
            kind: 'date',
            name: 'endDate',
            label: t('absences.endDate'),
            rules: REQUIRED,
            initialValue: shown.startDate ?? today,
            validate: validateEndDate,
          },
          {
            kind: 'text',
            name: 'note',
            label: t('absences.note'),
            hint: t('absences.noteHint'),
            rules: FIELD_RULES.AbsenceInput.note,
          },
        ]}
      />
      <AffectedAssignments personId={shown.personId} startDate={shown.startDate} endDate={shown.endDate} />
    </FormScreen>
  );
}

export function AbsenceFormScreen({
  route,
}: StaticScreenProps<{ absenceId?: string; personId?: string }>): ReactElement {
  const { absenceId, personId } = route.params;
  // Read once, so that neither a sync nor the form's own deletion replaces the form.
  const [absence] = useState(findRecord(useTable('absences'), absenceId));
  if (absenceId && !absence) {
    return <UnavailableScreen reason="missing" />;
  }
  return <AbsenceForm absence={absence} personId={absence?.personId ?? personId} />;
}
