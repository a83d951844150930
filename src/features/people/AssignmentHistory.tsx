import { type ReactElement, useMemo, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { getMonth } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { describeAssignment } from '../assignments/describeAssignment';
import { listPersonAssignments } from '../assignments/personAssignments';

const PERIODS = ['upcoming', 'past'] as const;
const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

/** A person's parts, duties and shifts, nearest to today first. */
export function AssignmentHistory({ personId }: { personId: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const assignmentsByPeriod = useMemo(() => {
    const all = listPersonAssignments(tables, personId);
    return {
      // A deactivated person keeps their group, but no longer shares in its cleaning.
      upcoming: all.filter(({ date }) => date >= today && tables.people[personId].active),
      past: all.filter(({ date }) => date < today).reverse(),
    };
  }, [tables, personId, today]);
  const assignments = assignmentsByPeriod[period];
  return (
    <>
      <SectionTitle title={t('people.history.title')} />
      <SegmentedControl
        isSecondary
        value={period}
        onChange={setPeriod}
        options={PERIODS.map(value => ({
          value,
          label: `${t(`people.history.${value}`)} ${assignmentsByPeriod[value].length}`,
        }))}
      />
      {assignments.length === 0 ? (
        <Card>
          <Text color="textMuted">{t(`people.history.${period}Empty`)}</Text>
        </Card>
      ) : (
        <RowCard>
          {assignments.slice(0, rowCount).map(assignment => (
            <ListRow
              key={assignment.key}
              leading={<DateTile date={assignment.date} />}
              title={describeAssignment(assignment, locale, tables).title}
              subtitle={`${capitalizeText(locale.formatMonth(getMonth(assignment.date)))} · ${assignment.time}`}
              trailing={assignment.isDraft && <Badge color="warning" label={t('people.history.draft')} />}
            />
          ))}
          {assignments.length > rowCount && (
            <Button
              variant="text"
              label={t('people.history.more')}
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
