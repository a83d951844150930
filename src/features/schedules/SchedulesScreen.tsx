import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { MeetingKind } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n';
import { addDays, getWeekStart } from '../../lib/dates';
import { useAppSelector, useHasRight, useTable } from '../../store/hooks';
import { selectIsElder, selectToday } from '../../store/selectors';
import { useIsNarrow } from '../../theme';
import { DutiesWeek } from '../duties/DutiesWeek';
import { DutyExportSheet } from '../duties/DutyExportSheet';
import { ScheduleExportSheet } from '../printing/ScheduleExportSheet';
import { buildAgenda } from './agenda';
import { DraftFooter } from './DraftFooter';
import { MeetingView } from './MeetingView';
import { ScheduleMenu } from './ScheduleMenu';
import { selectMeeting } from './selectors';
import { SwipeArea } from './SwipeArea';
import { UnplannedMeeting } from './UnplannedMeeting';
import { WeekSwitcher } from './WeekSwitcher';

type Tab = MeetingKind | 'duties';

type SchedulesParams = {
  tab?: Tab;
  weekStart?: string;
};

export function SchedulesScreen({ route }: StaticScreenProps<SchedulesParams | undefined>): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const currentWeekStart = getWeekStart(useAppSelector(selectToday));
  const { tab = 'midweek', weekStart = currentWeekStart } = route.params ?? {};
  const kind = tab === 'duties' ? undefined : tab;
  const meeting = useAppSelector(state => kind && selectMeeting(state, weekStart, kind));
  const parts = useTable('parts');
  const agenda = useMemo(() => meeting && buildAgenda(meeting, parts), [meeting, parts]);
  const isElder = useAppSelector(selectIsElder);
  // A third button would break the heading on a narrow phone, and the print sheet also shares.
  const hasShareButton = !useIsNarrow() || !isElder;
  const canEdit = useHasRight('schedules');
  const [sheet, setSheet] = useState<'print' | 'share' | 'menu'>();
  const exportAction = sheet === 'menu' ? undefined : sheet;
  const closeSheet = (): void => setSheet(undefined);

  const setParams = useCallback(
    (params: SchedulesParams) => navigation.dispatch(CommonActions.setParams(params)),
    [navigation],
  );
  const stepWeek = useCallback(
    (step: number) => setParams({ weekStart: addDays(weekStart, step * 7) }),
    [setParams, weekStart],
  );

  return (
    <Screen
      isRoot
      scrollKey={tab}
      title={t('common.tabs.Schedules')}
      actions={
        <>
          <IconButton icon="print-outline" label={t('common.print')} onPress={() => setSheet('print')} />
          {hasShareButton && (
            <IconButton icon="share-outline" label={t('common.share')} onPress={() => setSheet('share')} />
          )}
          {isElder && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setSheet('menu')}
            />
          )}
        </>
      }
      toolbar={
        <>
          <SegmentedControl<Tab>
            value={tab}
            onChange={value => setParams({ tab: value })}
            options={[
              { value: 'midweek', label: t('schedules.kinds.midweek') },
              { value: 'weekend', label: t('schedules.kinds.weekend') },
              { value: 'duties', label: t('schedules.dutiesTab') },
            ]}
          />
          <WeekSwitcher
            weekStart={weekStart}
            agenda={agenda}
            onStep={stepWeek}
            onReset={weekStart === currentWeekStart ? undefined : () => setParams({ weekStart: undefined })}
          />
        </>
      }
      footer={canEdit && agenda?.meeting.status === 'draft' && <DraftFooter agenda={agenda} />}
    >
      <SwipeArea onSwipe={stepWeek}>
        {!kind && <DutiesWeek weekStart={weekStart} />}
        {kind && !agenda && <UnplannedMeeting weekStart={weekStart} kind={kind} />}
        {agenda && <MeetingView agenda={agenda} />}
      </SwipeArea>
      {sheet === 'menu' && <ScheduleMenu meeting={canEdit ? meeting : undefined} onClose={closeSheet} />}
      {exportAction && kind && (
        <ScheduleExportSheet weekStart={weekStart} kind={kind} action={exportAction} onClose={closeSheet} />
      )}
      {exportAction && !kind && (
        <DutyExportSheet weekStart={weekStart} action={exportAction} onClose={closeSheet} />
      )}
    </Screen>
  );
}
