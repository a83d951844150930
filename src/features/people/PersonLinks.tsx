import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectIsAdmin } from '../../store/selectors';
import { MyAssignmentsExportSheet } from '../printing/MyAssignmentsExportSheet';
import type { Member } from './selectors';

/** The other areas that hold data about `member`, as far as the viewer may open them. */
export function PersonLinks({ member }: { member: Member }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const hasReports = useHasRight('reports') && member.publisherSince !== null;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const params = { personId: member.id };
  return (
    <>
      <RowCard>
        {member.active && (
          <ListRow
            icon="airplane-outline"
            title={t('people.links.absences')}
            onPress={() => navigation.navigate('Absences', params)}
          />
        )}
        {hasReports && (
          <ListRow
            icon="ribbon-outline"
            title={t('people.links.pioneer')}
            onPress={() => navigation.navigate('PioneerEnrolments', params)}
          />
        )}
        {hasReports && (
          <ListRow
            icon="stats-chart-outline"
            title={t('people.links.recordCard')}
            onPress={() => navigation.navigate('RecordCard', params)}
          />
        )}
        <ListRow icon="print-outline" title={t('people.links.print')} onPress={() => setIsExportOpen(true)} />
        {isAdmin && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('people.links.access')}
            onPress={() => navigation.navigate('PersonAccess', params)}
          />
        )}
      </RowCard>
      {isExportOpen && (
        <MyAssignmentsExportSheet personId={member.id} onClose={() => setIsExportOpen(false)} />
      )}
    </>
  );
}
