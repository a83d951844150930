import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { type Plan, planDuties } from '../planning/plan';
import { listSpanWeeks, WeekRangeFields } from '../planning/WeekRangeFields';

interface DutyPlanSheetProps {
  weekStart: string;
  onSubmit: (plan: Plan) => void;
  onClose: () => void;
}

/** Asks for which weeks to auto-assign duties. */
export function DutyPlanSheet({ weekStart, onSubmit, onClose }: DutyPlanSheetProps): ReactElement {
  const { t } = useLocale();
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  const [span, setSpan] = useState({ firstWeekStart: weekStart, weekCount: 1 });

  function submitPlan(): void {
    onClose();
    onSubmit(planDuties(tables, listSpanWeeks(span), today));
  }

  return (
    <Sheet
      title={t('duties.plan.title')}
      onClose={onClose}
      footer={
        <Button
          icon="sparkles-outline"
          label={t('duties.plan.submit', { count: span.weekCount })}
          onPress={submitPlan}
        />
      }
    >
      <WeekRangeFields span={span} onChange={setSpan} />
      <Text variant="secondary" color="textMuted">
        {t('duties.plan.hint')}
      </Text>
    </Sheet>
  );
}
