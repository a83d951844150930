import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ENUM_VALUES } from '../../api/metadata';
import type { Duty } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { useHasRight, useSubmitFormMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { formatWeek, listDayOptions } from '../schedules/weekTexts';
import { DUTY_TYPES, type DutyTiming, type DutyType, getDutyName } from './dutyTypes';
import { createDuties, deleteDuty, rescheduleDuty } from './mutations';
import { getDefaultTiming } from './templates';

type DutyValues = DutyTiming & { type: DutyType };

/** Holds both kinds of timing, so that changing the type loses neither. */
function getInitialValues(weekStart: string, duty: Duty | undefined): DutyValues {
  const { date, time } = duty?.date ? duty : getDefaultTiming('cleaning', weekStart);
  const { meetingKinds } = duty ?? getDefaultTiming('attendant', weekStart);
  return { type: duty?.type ?? 'attendant', meetingKinds, date, time };
}

function getTiming({ type, meetingKinds, date, time }: DutyValues): DutyTiming {
  return type === 'cleaning'
    ? { meetingKinds: [], date, time }
    : {
        meetingKinds: ENUM_VALUES.MeetingKind.filter(kind => meetingKinds.includes(kind)),
        date: null,
        time: null,
      };
}

function DutyForm({ weekStart, duty }: { weekStart: string; duty?: Duty }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const submitMutation = useSubmitFormMutation();
  const form = useForm({ defaultValues: getInitialValues(weekStart, duty) });
  const isCleaning = useWatch({ control: form.control, name: 'type' }) === 'cleaning';

  function saveDuty(values: DutyValues): Promise<boolean> {
    const timing = getTiming(values);
    return duty
      ? submitMutation(rescheduleDuty, { id: duty.id, timing })
      : submitMutation(createDuties, {
          duties: [
            { id: generateId(), weekStart, type: values.type, ...timing, personId: null, groupId: null },
          ],
        });
  }

  async function confirmDeletion({ id }: Duty): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('duties.deleteTitle'),
      message: t('duties.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    return isConfirmed && submitMutation(deleteDuty, { id });
  }

  return (
    <FormScreen
      form={form}
      title={duty ? getDutyName(duty.type, t) : t('duties.add')}
      subtitle={formatWeek(weekStart, locale)}
      onSubmit={saveDuty}
      deleteAction={duty && { label: t('duties.delete'), onDelete: () => confirmDeletion(duty) }}
    >
      <FormFields<DutyValues>
        form={form}
        fields={[
          !duty && {
            kind: 'select',
            name: 'type',
            label: t('duties.duty'),
            options: DUTY_TYPES.map(value => ({ value, label: getDutyName(value, t) })),
          },
          !isCleaning && {
            kind: 'chips',
            name: 'meetingKinds',
            label: t('duties.meetings'),
            hint: t('duties.meetingsHint'),
            validate: ({ meetingKinds }) =>
              meetingKinds.length === 0 ? t('duties.meetingsRequired') : undefined,
            options: ENUM_VALUES.MeetingKind.map(value => ({ value, label: t(`schedules.kinds.${value}`) })),
          },
          isCleaning && {
            kind: 'select',
            name: 'date',
            label: t('duties.day'),
            options: listDayOptions(weekStart, locale),
          },
          isCleaning && { kind: 'time', name: 'time', label: t('duties.time') },
        ]}
      />
    </FormScreen>
  );
}

export function DutyFormScreen({
  route,
}: StaticScreenProps<{ weekStart: string; dutyId?: string }>): ReactElement {
  const { weekStart, dutyId } = route.params;
  // Read once, so that neither a sync nor the form's own deletion replaces the form.
  const [duty] = useState(findRecord(useTable('duties'), dutyId));
  if (!useHasRight('duties')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return dutyId && !duty ? (
    <UnavailableScreen reason="missing" />
  ) : (
    <DutyForm weekStart={weekStart} duty={duty} />
  );
}
