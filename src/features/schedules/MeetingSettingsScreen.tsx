import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ENUM_VALUES, FIELD_RULES } from '../../api/metadata';
import type { MeetingKind } from '../../api/types';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { isMeetingHeld } from './agenda';
import { pickChanges } from './edits';
import {
  applySettings,
  getSettings,
  isWeekWideType,
  listClassroomOptions,
  type MeetingSettings,
} from './meetingSettings';
import { selectMeetingOrTemplate } from './selectors';
import { useMeetingChange } from './useMeetingChange';
import { formatWeek, listDayOptions } from './weekTexts';

const RULES = FIELD_RULES.NewMeeting;

interface SettingsForm extends MeetingSettings {
  includesOtherMeeting: boolean;
}

export function MeetingSettingsScreen({
  route,
}: StaticScreenProps<{ weekStart: string; kind: MeetingKind }>): ReactElement {
  const { weekStart, kind } = route.params;
  const otherKind = kind === 'midweek' ? 'weekend' : 'midweek';
  const locale = useLocale();
  const { t } = locale;
  const changeMeetings = useMeetingChange();
  const current = useAppSelector(state => selectMeetingOrTemplate(state, weekStart, kind));
  const otherType = useAppSelector(
    state => selectMeetingOrTemplate(state, weekStart, otherKind).meeting.type,
  );
  const [initial] = useState(() => getSettings(current));
  const form = useForm<SettingsForm>({ defaultValues: { ...initial, includesOtherMeeting: true } });
  const [type, overseerName] = useWatch({ control: form.control, name: ['type', 'overseerName'] });
  const isHeld = isMeetingHeld({ ...current.meeting, type });
  const isLeavingSharedType =
    type === 'regular' && isWeekWideType(initial.type) && otherType === initial.type;
  const changesSharedType =
    type !== initial.type && type !== otherType && (isWeekWideType(type) || isLeavingSharedType);
  const changesSharedOverseer =
    type === 'circuit_visit' && otherType === type && overseerName !== initial.overseerName;
  const concernsOtherMeeting = changesSharedType || changesSharedOverseer;

  async function saveSettings({ includesOtherMeeting, ...values }: SettingsForm): Promise<boolean> {
    const settings = {
      ...values,
      noMeetingReason: values.noMeetingReason.trim(),
      bibleReading: values.bibleReading.trim(),
      overseerName: values.overseerName.trim(),
    };
    const changes = pickChanges(initial, settings);
    const sharedChanges = {
      type,
      noMeetingReason: settings.noMeetingReason,
      ...(settings.overseerName && { overseerName: settings.overseerName }),
    };
    return (
      Object.keys(changes).length === 0 ||
      changeMeetings({
        weekStart,
        kinds: concernsOtherMeeting && includesOtherMeeting ? [kind, otherKind] : [kind],
        transform: version => applySettings(version, version.meeting.kind === kind ? changes : sharedChanges),
        message: t(
          changes.type === 'cancelled' ? 'schedules.settings.cancelled' : 'schedules.settings.saved',
        ),
      })
    );
  }

  function getTypeHint(): string | undefined {
    if (type === 'circuit_visit') {
      return t(`schedules.settings.circuitHint.${kind}`);
    }
    return isHeld ? undefined : t('schedules.settings.cancelHint');
  }

  if (!useHasRight('schedules')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <FormScreen
      form={form}
      title={t('schedules.settings.title')}
      subtitle={joinDetails([formatWeek(weekStart, locale), t(`schedules.kinds.${kind}`)])}
      onSubmit={saveSettings}
    >
      <FormFields
        form={form}
        fields={[
          {
            kind: 'select',
            name: 'type',
            label: t('schedules.part.type'),
            hint: getTypeHint(),
            options: ENUM_VALUES.MeetingType.map(value => ({
              value,
              label: t(`schedules.meetingTypes.${value}`),
            })),
          },
          type === 'circuit_visit' && {
            kind: 'text',
            name: 'overseerName',
            label: t('schedules.settings.overseer'),
            // Without a name the public talk would stay open, and auto-assign would give it to a local speaker.
            rules: { ...FIELD_RULES.PartInput.speakerExternal, isRequired: true },
            input: { autoCapitalize: 'words' },
          },
          concernsOtherMeeting && {
            kind: 'switch',
            name: 'includesOtherMeeting',
            label: t(`schedules.settings.alsoFor.${otherKind}`),
          },
          !isHeld && {
            kind: 'text',
            name: 'noMeetingReason',
            label: t(type === 'cancelled' ? 'schedules.settings.reason' : 'schedules.settings.note'),
            rules: { ...RULES.noMeetingReason, isRequired: type === 'cancelled' },
          },
          isHeld && {
            kind: 'select',
            name: 'date',
            label: t('schedules.settings.day'),
            options: listDayOptions(weekStart, locale),
          },
          isHeld && { kind: 'time', name: 'time', label: t('schedules.settings.time') },
          isHeld &&
            kind === 'midweek' && {
              kind: 'text',
              name: 'bibleReading',
              label: t('schedules.settings.bibleReading'),
              rules: RULES.bibleReading,
            },
          type === 'regular' &&
            kind === 'midweek' && {
              kind: 'select',
              name: 'classroomCount',
              label: t('schedules.settings.classrooms'),
              hint: t('schedules.settings.classroomsHint'),
              options: listClassroomOptions(t),
            },
        ]}
      />
    </FormScreen>
  );
}
