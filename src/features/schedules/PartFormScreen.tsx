import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Meeting, Part, PartType } from '../../api/types';
import { Button } from '../../components/Button';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/PickerFields';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { generateId } from '../../lib/ids';
import { joinDetails } from '../../lib/text';
import { useHasRight, useSubmitFormMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { SlipExportSheet } from '../printing/SlipExportSheet';
import { listMeetingParts } from './agenda';
import { buildAddedPart, buildPartEdit, isEmptyEdit, pickChanges } from './edits';
import { createPart, editPart } from './mutations';
import { OutlineHistory } from './OutlineHistory';
import {
  canHaveVisitor,
  changePartType,
  hasOutline,
  listPrecedingPartIds,
  listSelectableTypes,
  normalizePart,
  PART_RULES,
} from './partForm';
import { PartPeople } from './PartPeople';
import { PART_TYPES } from './partTypes';
import { buildPart } from './templates';
import { useDeletePart } from './useDeletePart';
import { VisitorFields } from './VisitorFields';

type PartFormParams = {
  meetingId: string;
  partId?: string;
  /** The type with which a new part starts. */
  type?: PartType;
};

export function PartFormScreen({ route }: StaticScreenProps<PartFormParams>): ReactElement {
  const { meetingId, partId, type } = route.params;
  const meetings = useTable('meetings');
  const parts = useTable('parts');
  // Kept as they were when the form opened, so that a sync neither resets nor closes it.
  const [opened] = useState(() => {
    const meeting = findRecord(meetings, meetingId);
    const newType = type ?? (meeting?.kind === 'weekend' ? 'public_talk' : 'living_part');
    const part = partId ? findRecord(parts, partId) : meeting && buildPart(meeting, generateId(), newType);
    return meeting && part && { meeting, part };
  });

  if (!useHasRight('schedules')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return opened ? (
    <PartForm meeting={meetings[meetingId] ?? opened.meeting} initialPart={opened.part} isNew={!partId} />
  ) : (
    <UnavailableScreen reason="missing" />
  );
}

function PartForm({
  meeting,
  initialPart,
  isNew,
}: {
  meeting: Meeting;
  initialPart: Part;
  isNew: boolean;
}): ReactElement {
  const { t, formatDate } = useLocale();
  const submitMutation = useSubmitFormMutation();
  const deletePart = useDeletePart(submitMutation);
  const parts = useTable('parts');
  const profiles = useTable('profiles');
  const form = useForm<Part>({ defaultValues: initialPart });
  const part = useWatch({ control: form.control }) as Part;
  const [isSlipOpen, setIsSlipOpen] = useState(false);
  const { type } = part;
  const isCounselor = type === 'counselor';
  const hasSlips =
    !isNew &&
    PART_TYPES[type].isStudentPart &&
    part.assigneeId &&
    isEmptyEdit(buildPartEdit(initialPart, part));

  function changeValues(values: Partial<Part>): void {
    for (const [name, value] of Object.entries(pickChanges<Partial<Part>>(part, values))) {
      form.setValue(name as keyof Part, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  async function savePart(values: Part): Promise<boolean> {
    const saved = normalizePart(values);
    if (isNew) {
      const precedingPartIds = listPrecedingPartIds(listMeetingParts(meeting, parts), saved.type);
      return submitMutation(createPart, {
        meetingId: meeting.id,
        part: buildAddedPart(meeting, saved, precedingPartIds),
      });
    }
    const edit = buildPartEdit(initialPart, saved);
    return isEmptyEdit(edit) || submitMutation(editPart, { id: saved.id, edit });
  }

  return (
    <FormScreen
      form={form}
      title={
        isCounselor ? t('schedules.roles.counselor') : t(isNew ? 'schedules.part.add' : 'schedules.part.edit')
      }
      subtitle={joinDetails([
        capitalizeText(formatDate(meeting.date, 'weekdayDayMonth')),
        t(`schedules.kinds.${meeting.kind}`),
      ])}
      submitLabel={t(meeting.status === 'published' ? 'schedules.part.saveAndNotify' : 'common.done')}
      onSubmit={savePart}
      deleteAction={
        isNew || isCounselor
          ? undefined
          : { label: t('schedules.part.delete'), onDelete: () => deletePart(meeting, initialPart) }
      }
    >
      {!isCounselor && (
        <SelectField
          label={t('schedules.part.type')}
          value={type}
          options={listSelectableTypes(meeting.kind).map(value => ({
            value,
            label: t(`schedules.partTypes.${value}`),
          }))}
          onChange={value => value !== type && changeValues(changePartType(meeting, part, value, profiles))}
        />
      )}
      {hasOutline(type) && (
        <FormFields
          form={form}
          fields={[
            {
              kind: 'number',
              name: 'outlineNumber',
              label: t('schedules.part.outlineNumber'),
              rules: PART_RULES.outlineNumber,
              input: { placeholder: t('common.optional') },
            },
          ]}
        />
      )}
      {hasOutline(type) && (
        <OutlineHistory part={part} date={meeting.date} onUseTitle={title => changeValues({ title })} />
      )}
      <FormFields
        form={form}
        fields={[
          PART_TYPES[type].hasSong === true && {
            kind: 'number',
            name: 'songNumber',
            label: t('schedules.part.songNumber'),
            rules: PART_RULES.songNumber,
          },
          !isCounselor && {
            kind: 'text',
            name: 'title',
            label: t('schedules.part.title'),
            rules: PART_RULES.title,
            input: { placeholder: t('common.optional') },
          },
          !isCounselor && {
            kind: 'number',
            name: 'minutes',
            label: t('schedules.part.minutes'),
            rules: PART_RULES.minutes,
          },
          type === 'outgoing_talk' && {
            kind: 'text',
            name: 'externalCongregation',
            label: t('schedules.part.hostCongregation'),
            rules: PART_RULES.externalCongregation,
            input: { autoCapitalize: 'words' },
          },
        ]}
      />
      <PartPeople meeting={meeting} part={part} onChange={changeValues} />
      {canHaveVisitor(type, meeting.kind) && (
        <VisitorFields form={form} part={part} onChange={changeValues} />
      )}
      {hasSlips && (
        <Button
          variant="text"
          icon="document-text-outline"
          label={t('schedules.part.slip')}
          onPress={() => setIsSlipOpen(true)}
        />
      )}
      {isSlipOpen && <SlipExportSheet partId={part.id} onClose={() => setIsSlipOpen(false)} />}
    </FormScreen>
  );
}
