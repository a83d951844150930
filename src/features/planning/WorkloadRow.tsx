import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { SPACING } from '../../theme';
import { getAssignmentTitle } from './assignment';
import { describeWorkload, type Workload } from './workload';

const BAR_STYLE = { marginTop: SPACING.xs };

/** `maxCount` is the count that fills the bar. Pressing the row lists the assignments. */
export function WorkloadRow({ workload, maxCount }: { workload: Workload; maxCount: number }): ReactElement {
  const { t, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { person, assignments } = workload;
  const name = getFullName(person);
  if (assignments.length === 0) {
    return <ListRow hasAvatar title={name} subtitle={t('planning.workload.nothing')} />;
  }
  return (
    <>
      <ListRow
        hasAvatar
        title={name}
        subtitle={describeWorkload(workload, t)}
        accessory={<Text variant="figureSmall">{assignments.length}</Text>}
        onPress={() => setIsOpen(true)}
      >
        <Stack style={BAR_STYLE}>
          <ProgressBar fraction={assignments.length / maxCount} color="accent" />
        </Stack>
      </ListRow>
      {isOpen && (
        <Sheet
          title={name}
          subtitle={t('planning.workload.count', { count: assignments.length })}
          onClose={() => setIsOpen(false)}
        >
          <RowCard>
            {assignments.map(assignment => (
              <ListRow
                key={assignment.key}
                leading={<DateTile date={assignment.dates[0]} />}
                title={getAssignmentTitle(assignment, t)}
                subtitle={assignment.dates.map(date => formatDate(date, 'dayMonth')).join(', ')}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
