import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Meeting } from '../../api/types';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useConfirm } from '../../components/confirm';
import { useLocale } from '../../i18n';
import { useHasRight, useSubmitMutation } from '../../store/hooks';
import { isMeetingHeld } from './agenda';
import { describeMeeting } from './editDescriptions';
import { deleteMeeting, unpublishMeeting } from './mutations';

interface ScheduleMenuProps {
  /** The meeting on screen, if the viewer may edit it. */
  meeting: Meeting | undefined;
  onClose: () => void;
}

/** The elders' planning screens, and the actions on one meeting. */
export function ScheduleMenu({ meeting, onClose }: ScheduleMenuProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const canPlan = useHasRight('schedules');

  function buildWithdrawal({ id, status }: Meeting): SheetAction {
    const name = status === 'draft' ? 'deleteDraft' : 'unpublish';
    const label = t(`schedules.${name}.action`);
    const question = {
      title: t(`schedules.${name}.title`),
      message: t(`schedules.${name}.message`),
      confirmLabel: label,
    };
    return {
      icon: status === 'draft' ? 'trash-outline' : 'eye-off-outline',
      label,
      isDestructive: true,
      async onPress() {
        if (await confirm(question)) {
          await submitMutation(status === 'draft' ? deleteMeeting : unpublishMeeting, { id });
        }
      },
    };
  }

  function listMeetingActions(shown: Meeting): (SheetAction | false)[] {
    const { id: meetingId, weekStart, kind } = shown;
    const isHeld = isMeetingHeld(shown);
    return [
      {
        icon: 'options-outline',
        label: t('schedules.settings.title'),
        onPress: () => navigate('MeetingSettings', { weekStart, kind }),
      },
      isHeld &&
        kind === 'midweek' && {
          icon: 'clipboard-outline',
          label: t('schedules.paste.title'),
          onPress: () => navigate('PasteProgramme', { weekStart }),
        },
      isHeld && {
        icon: 'add-circle-outline',
        label: t('schedules.part.add'),
        onPress: () => navigate('PartForm', { meetingId }),
      },
      isHeld && {
        icon: 'swap-vertical',
        label: t('schedules.order.title'),
        onPress: () => navigate('PartOrder', { meetingId }),
      },
      buildWithdrawal(shown),
    ];
  }

  return (
    <ActionSheet
      title={t('common.tabs.Schedules')}
      subtitle={meeting && describeMeeting(meeting, locale)}
      onClose={onClose}
      actions={[
        canPlan && {
          icon: 'calendar-number-outline',
          label: t('planning.planner.title'),
          onPress: () => navigate('Planner'),
        },
        {
          icon: 'bar-chart-outline',
          label: t('planning.workload.title'),
          onPress: () => navigate('Workload'),
        },
        { icon: 'mic-outline', label: t('schedules.talks.title'), onPress: () => navigate('PublicTalks') },
        ...(meeting ? listMeetingActions(meeting) : []),
      ]}
    />
  );
}
