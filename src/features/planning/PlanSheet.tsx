import { type ReactElement, useState } from 'react';

import { ENUM_VALUES } from '../../api/metadata';
import type { MeetingKind } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipsField, SelectField } from '../../components/form/PickerFields';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { listClassroomOptions } from '../schedules/meetingSettings';
import { type Plan, planDuties, planMeetings } from './plan';
import { selectFirstUnpublishedWeek, selectLatestClassroomCount } from './plannerMonth';
import { listSpanWeeks, WeekRangeFields } from './WeekRangeFields';

/** The fewest weeks that cover any two months. */
const DEFAULT_WEEK_COUNT = 9;

type Content = MeetingKind | 'duties';

interface PlanSheetProps {
  onAutoAssign: (plan: Plan) => void;
  onCreate: (plan: Plan) => void;
  onClose: () => void;
}

/** Asks which weeks and meetings to plan. */
export function PlanSheet({ onAutoAssign, onCreate, onClose }: PlanSheetProps): ReactElement {
  const { t } = useLocale();
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  const firstWeekStart = useAppSelector(selectFirstUnpublishedWeek);
  const options: { value: Content; label: string }[] = [
    ...ENUM_VALUES.MeetingKind.map(value => ({ value, label: t(`schedules.kinds.${value}`) })),
    ...(useHasRight('duties') ? [{ value: 'duties' as const, label: t('duties.title') }] : []),
  ];
  const [span, setSpan] = useState({ firstWeekStart, weekCount: DEFAULT_WEEK_COUNT });
  const [contents, setContents] = useState(options.map(({ value }) => value));
  const [classroomCount, setClassroomCount] = useState(useAppSelector(selectLatestClassroomCount));
  const isEmpty = contents.length === 0;

  function submitPlan(onSubmit: (plan: Plan) => void): void {
    const weekStarts = listSpanWeeks(span);
    const kinds = ENUM_VALUES.MeetingKind.filter(kind => contents.includes(kind));
    onClose();
    onSubmit({
      ...planMeetings(tables, weekStarts, kinds, today, classroomCount),
      // Cleaning has no draft, so assigning it here would notify people before the review.
      ...(contents.includes('duties') &&
        planDuties(tables, weekStarts, today, duty => duty.type !== 'cleaning')),
    });
  }

  return (
    <Sheet
      title={t('planning.planner.plan')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="sparkles-outline"
            label={t('planning.planner.createAndAssign')}
            isDisabled={isEmpty}
            onPress={() => submitPlan(onAutoAssign)}
          />
          <Button
            variant="text"
            label={t('planning.planner.createOnly')}
            isDisabled={isEmpty}
            onPress={() => submitPlan(onCreate)}
          />
        </>
      }
    >
      <WeekRangeFields span={span} onChange={setSpan} />
      <ChipsField
        label={t('planning.planner.include')}
        options={options}
        value={contents}
        onChange={setContents}
      />
      {contents.includes('midweek') && (
        <SelectField
          label={t('planning.planner.classrooms')}
          options={listClassroomOptions(t)}
          value={classroomCount}
          onChange={setClassroomCount}
        />
      )}
      <Text variant="secondary" color="textMuted">
        {t('planning.planner.planHint')}
        {contents.includes('duties') && ` ${t('planning.planner.cleaningHint')}`}
      </Text>
    </Sheet>
  );
}
