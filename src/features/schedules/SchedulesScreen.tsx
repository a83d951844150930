import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { addDays, getWeekStart } from '../../lib/dates';
import { useSelection } from '../../navigation/useSelection';
import { useAppSelector, useHasRight, useTable } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { DutiesWeek } from '../duties/DutiesWeek';
import { DutyExportSheet } from '../duties/DutyExportSheet';
import { ScheduleExportSheet } from '../printing/ScheduleExportSheet';
import { buildAgenda } from './agenda';
import { DraftFooter } from './DraftFooter';
import { MeetingView } from './MeetingView';
import { ScheduleActions, type ScheduleSheet, type ScheduleTab, ScheduleTabs } from './ScheduleHeader';
import { ScheduleMenu } from './ScheduleMenu';
import { selectMeeting } from './selectors';
import { SwipeArea } from './SwipeArea';
import { UnplannedMeeting } from './UnplannedMeeting';
import { WeekSwitcher } from './WeekSwitcher';

type SchedulesParams = {
  tab?: ScheduleTab;
  weekStart?: string;
};

export function SchedulesScreen({ route }: StaticScreenProps<SchedulesParams | undefined>): ReactElement {
  const { t } = useLocale();
  const currentWeekStart = getWeekStart(useAppSelector(selectToday));
  const [{ tab = 'midweek', weekStart = currentWeekStart }, updateSelection] = useSelection(route.params);
  const kind = tab === 'duties' ? undefined : tab;
  const meeting = useAppSelector(state => kind && selectMeeting(state, weekStart, kind));
  const parts = useTable('parts');
  const agenda = useMemo(() => meeting && buildAgenda(meeting, parts), [meeting, parts]);
  const canEdit = useHasRight('schedules');
  const [sheet, setSheet] = useState<ScheduleSheet>();
  const exportAction = sheet === 'menu' ? undefined : sheet;
  const closeSheet = (): void => setSheet(undefined);

  const stepWeek = useCallback(
    (step: number) => updateSelection({ weekStart: addDays(weekStart, step * 7) }),
    [updateSelection, weekStart],
  );

  return (
    <Screen
      isRoot
      scrollKey={tab}
      title={t('common.tabs.Schedules')}
      actions={<ScheduleActions onOpen={setSheet} />}
      toolbar={
        <>
          <ScheduleTabs tab={tab} onChange={updateSelection} />
          <WeekSwitcher
            weekStart={weekStart}
            agenda={agenda}
            onStep={stepWeek}
            onReset={
              weekStart === currentWeekStart ? undefined : () => updateSelection({ weekStart: undefined })
            }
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
