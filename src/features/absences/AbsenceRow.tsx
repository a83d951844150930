import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { countDaysBetween } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import type { Absence } from './absences';
import { useAffectedAssignments } from './useAffectedAssignments';

/** `personName` is for a list that holds several people's absences. */
export function AbsenceRow({ absence, personName }: { absence: Absence; personName?: string }): ReactElement {
  const { t, formatDateRange } = useLocale();
  const navigation = useNavigation();
  const { id, personId, startDate, endDate, note } = absence;
  const affectedCount = useAffectedAssignments(personId, startDate, endDate).length;
  const dates = formatDateRange(startDate, endDate);
  const duration = t('absences.dayCount', { count: countDaysBetween(startDate, endDate) + 1 });
  return (
    <ListRow
      hasAvatar={Boolean(personName)}
      leading={!personName && <DateTile date={startDate} />}
      title={personName ?? dates}
      subtitle={joinDetails([personName ? dates : duration, note])}
      trailing={<WaitingBadge recordId={id} />}
      onPress={() => navigation.navigate('AbsenceForm', { absenceId: id })}
    >
      {affectedCount > 0 && (
        <Text variant="secondary" color="warning">
          {t('absences.affected', { count: affectedCount })}
        </Text>
      )}
    </ListRow>
  );
}
