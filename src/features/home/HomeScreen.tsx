import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectCongregation, selectIsAdmin, selectToday, selectViewer } from '../../store/selectors';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { ElderCounts } from './ElderCounts';
import { HeaderActions } from './HeaderActions';
import { NewCongregation } from './NewCongregation';
import { NextMeetingCard } from './NextMeetingCard';
import { OpenTasks } from './OpenTasks';
import { AssignmentsSection, NoticesSection } from './sections';

export function HomeScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const congregation = useAppSelector(selectCongregation);
  const viewer = useAppSelector(selectViewer);
  const today = useAppSelector(selectToday);
  const isAdmin = useAppSelector(selectIsAdmin);
  const personCount = Object.keys(useTable('people')).length;
  return (
    <Screen
      isRoot
      overline={joinDetails([congregation.name, capitalizeText(formatDate(today, 'weekdayDayMonth'))])}
      title={t('home.greeting', { name: viewer.firstName })}
      actions={<HeaderActions />}
    >
      {isAdmin && personCount === 1 ? (
        <>
          <NewCongregation />
          <PermissionNotice />
        </>
      ) : (
        <>
          <NextMeetingCard />
          <PermissionNotice />
          <ElderCounts />
          <OpenTasks />
          <AssignmentsSection />
          <NoticesSection />
        </>
      )}
    </Screen>
  );
}
