import { FIELD_RULES } from '../../api/metadata';
import type { Person, ShiftSlot } from '../../api/types';
import type { FieldDefinition } from '../../components/form/FormFields';
import type { Translate } from '../../i18n';
import { getFullName } from '../../lib/names';
import { SHIFT_KINDS } from './shiftRules';
import type { SlotInput } from './slotEdits';

export interface ShiftFormValues extends SlotInput {
  kind: ShiftSlot['kind'];
  /** For a new slot, whether it repeats weekly. For a stored one, whether the edit includes the following slots. */
  isSeries: boolean;
}

type ShiftField = FieldDefinition<ShiftFormValues>;

interface FieldContext {
  t: Translate;
  today: string;
  /** Absent for a new slot. */
  slot?: ShiftSlot;
  conductors: Person[];
  /** Returns the most signups of any slot that the edit affects. */
  getMinimumCapacity: (values: ShiftFormValues) => number;
}

const RULES = FIELD_RULES.ShiftSlotInput;

export const DEFAULT_VALUES_BY_KIND = {
  public_witnessing: { startTime: '10:00', endTime: '12:00', capacity: 3 },
  field_service_meeting: { startTime: '09:30', endTime: '09:45', capacity: 30 },
};

export function buildLocationFields({ t, slot }: FieldContext): (ShiftField | false)[] {
  return [
    !slot && {
      kind: 'select',
      name: 'kind',
      label: t('shifts.fields.kind'),
      options: SHIFT_KINDS.map(kind => ({ value: kind, label: t(`assignments.shiftKinds.${kind}`) })),
    },
    {
      kind: 'text',
      name: 'location',
      label: t('shifts.fields.location'),
      rules: RULES.location,
      input: { autoCapitalize: 'words' },
    },
  ];
}

export function buildDateField({ t, today, slot }: FieldContext): ShiftField {
  return {
    kind: 'date',
    name: 'date',
    label: t('shifts.fields.date'),
    validate: ({ date }) =>
      date < today && date !== slot?.date ? t('shifts.validation.pastDate') : undefined,
  };
}

export function buildTimeFields({ t }: FieldContext): ShiftField[] {
  return [
    { kind: 'time', name: 'startTime', label: t('shifts.fields.startTime') },
    {
      kind: 'time',
      name: 'endTime',
      label: t('shifts.fields.endTime'),
      validate: ({ startTime, endTime }) =>
        endTime <= startTime ? t('shifts.validation.endBeforeStart') : undefined,
    },
  ];
}

export function buildDetailFields(context: FieldContext): (ShiftField | false)[] {
  const { t, slot, conductors, getMinimumCapacity } = context;
  return [
    {
      kind: 'number',
      name: 'capacity',
      label: t('shifts.fields.capacity'),
      rules: RULES.capacity,
      validate(values) {
        const signupCount = values.capacity === slot?.capacity ? 0 : getMinimumCapacity(values);
        return values.capacity < signupCount
          ? t('shifts.errors.capacity_below_signups', { signupCount })
          : undefined;
      },
    },
    {
      kind: 'select',
      name: 'conductorId',
      label: t('schedules.roles.conductor'),
      options: [
        { value: null, label: t('shifts.fields.noConductor') },
        ...conductors.map(person => ({ value: person.id, label: getFullName(person) })),
      ],
    },
    slot?.repeatRuleId !== null && {
      kind: 'switch',
      name: 'isSeries',
      label: t(slot ? 'shifts.fields.following' : 'shifts.fields.repeatsWeekly'),
      hint: t(slot ? 'shifts.fields.followingHint' : 'shifts.fields.repeatsWeeklyHint'),
    },
  ];
}
