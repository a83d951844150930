import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { ShiftSlot } from '../../api/types';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Row, Stack } from '../../components/Stack';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { useAppSelector, useHasRight, useSubmitFormMutation, useTable } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { selectActivePeople } from '../people/selectors';
import { LocationSuggestions } from './LocationSuggestions';
import { createShift, updateShift } from './mutations';
import { selectShifts } from './selectors';
import {
  buildDateField,
  buildDetailFields,
  buildLocationFields,
  buildTimeFields,
  DEFAULT_VALUES_BY_KIND,
  type ShiftFormValues,
} from './shiftFields';
import { listAffectedSlots } from './shiftRules';
import { describeSlot } from './shiftText';
import { useConfirmConflict } from './useConfirmConflict';

function getInitialValues(slot: ShiftSlot | undefined, defaultDate: string): ShiftFormValues {
  const { kind = 'public_witnessing', location = '', date = defaultDate, conductorId = null } = slot ?? {};
  const { startTime, endTime, capacity } = slot ?? DEFAULT_VALUES_BY_KIND[kind];
  return { kind, location, date, startTime, endTime, capacity, conductorId, isSeries: false };
}

function ShiftForm({ slot, date }: { slot?: ShiftSlot; date?: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const confirmConflict = useConfirmConflict();
  const today = useAppSelector(selectToday);
  const tables = useAppSelector(selectTables);
  const shifts = useAppSelector(selectShifts);
  const people = useAppSelector(state => selectActivePeople(state, locale));
  const form = useForm({ defaultValues: getInitialValues(slot, date ?? today) });
  const [kind, location] = useWatch({ control: form.control, name: ['kind', 'location'] });

  // A change of `kind` resets the times and the capacity to its defaults, unless they are dirty.
  useEffect(() => {
    if (!slot) {
      form.setValue('conductorId', null);
      (['startTime', 'endTime', 'capacity'] as const)
        .filter(name => !form.getFieldState(name).isDirty)
        .forEach(name => form.resetField(name, { defaultValue: DEFAULT_VALUES_BY_KIND[kind][name] }));
    }
  }, [form, slot, kind]);

  function getMinimumCapacity({ isSeries }: ShiftFormValues): number {
    const slotIds = new Set(slot && listAffectedSlots(tables.shiftSlots, slot, isSeries).map(({ id }) => id));
    return Math.max(
      0,
      ...shifts.filter(shift => slotIds.has(shift.slot.id)).map(({ signups }) => signups.length),
    );
  }

  async function saveShift({ kind: savedKind, isSeries, ...formValues }: ShiftFormValues): Promise<boolean> {
    const values = { ...formValues, location: formValues.location.trim() };
    if (values.conductorId && !(await confirmConflict(values.conductorId, { ...values, id: slot?.id }))) {
      return false;
    }
    const isSaved = slot
      ? await submitMutation(updateShift, { slotId: slot.id, includesFollowing: isSeries, values })
      : await submitMutation(createShift, {
          ...values,
          id: generateId(),
          kind: savedKind,
          repeatsWeekly: isSeries,
        });
    if (isSaved) {
      showToast(t('shifts.saved', { shift: describeSlot(values, locale) }));
    }
    return isSaved;
  }

  const conductors = people.filter(
    ({ id }) =>
      kind === 'public_witnessing' ||
      id === slot?.conductorId ||
      tables.profiles[id]?.eligibility.includes('field_service_conductor'),
  );
  const context = { t, today, slot, conductors, getMinimumCapacity };

  return (
    <FormScreen
      form={form}
      title={t(slot ? 'shifts.edit' : 'shifts.add')}
      subtitle={slot && t(`assignments.shiftKinds.${kind}`)}
      onSubmit={saveShift}
    >
      <FormFields form={form} fields={buildLocationFields(context)} />
      <LocationSuggestions
        value={location}
        onSelect={value => form.setValue('location', value, { shouldDirty: true, shouldValidate: true })}
      />
      <FormFields form={form} fields={[buildDateField(context)]} />
      <Row gap="lg" align="flex-start">
        {buildTimeFields(context).map(field => (
          <Stack key={field.name} fill>
            <FormFields form={form} fields={[field]} />
          </Stack>
        ))}
      </Row>
      <FormFields form={form} fields={buildDetailFields(context)} />
    </FormScreen>
  );
}

export function ShiftFormScreen({
  route,
}: StaticScreenProps<{ slotId?: string; date?: string }>): ReactElement {
  const { slotId, date } = route.params;
  const slots = useTable('shiftSlots');
  // A sync that deletes the slot must not discard what the user has typed.
  const [slot] = useState(() => findRecord(slots, slotId));
  if (!useHasRight('shifts')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return slotId && !slot ? <UnavailableScreen reason="missing" /> : <ShiftForm slot={slot} date={date} />;
}
