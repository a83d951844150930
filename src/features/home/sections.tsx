import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { AssignmentRow } from '../assignments/AssignmentRow';
import { DeclineStatus } from '../assignments/DeclineStatus';
import { selectMyAssignments } from '../assignments/selectors';
import { NoticeRow } from '../notices/NoticeRow';
import { selectNotices, selectUnreadNotices } from '../notices/selectors';

const MAX_ROW_COUNT = 3;

interface SectionProps {
  title: string;
  linkLabel?: string;
  /** The screen that the link opens. */
  screenName: 'MyAssignments' | 'Notices';
  children: ReactNode;
}

function Section({ title, linkLabel, screenName, children }: SectionProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const label = linkLabel ?? t('common.seeAll');
  const accessibilityLabel = joinDetails([label, title]);
  return (
    <>
      <SectionTitle
        title={title}
        action={{ label, accessibilityLabel, onPress: () => navigation.navigate(screenName) }}
      />
      <RowCard>{children}</RowCard>
    </>
  );
}

export function AssignmentsSection(): ReactElement {
  const { t } = useLocale();
  const assignments = useAppSelector(selectMyAssignments).slice(0, MAX_ROW_COUNT);
  return (
    <Section title={t('assignments.title')} screenName="MyAssignments">
      {assignments.map(assignment => (
        <AssignmentRow key={assignment.key} assignment={assignment}>
          <DeclineStatus assignment={assignment} />
        </AssignmentRow>
      ))}
      {assignments.length === 0 && (
        <ListRow
          icon="calendar-clear-outline"
          title={t('assignments.empty.title')}
          subtitle={t('assignments.empty.message')}
        />
      )}
    </Section>
  );
}

/** Shows the pinned and unread notices, or else the newest. */
export function NoticesSection(): ReactElement {
  const { t } = useLocale();
  const notices = useAppSelector(selectNotices);
  const unreadNotices = useAppSelector(selectUnreadNotices);
  const featuredNotices = [...new Set([...unreadNotices, ...notices.filter(notice => notice.pinned)])];
  const shownNotices =
    featuredNotices.length > 0 ? featuredNotices.slice(0, MAX_ROW_COUNT) : notices.slice(0, 1);
  const count = unreadNotices.length;
  return (
    <Section
      title={t('notices.title')}
      linkLabel={count > 0 ? t('home.unread', { count }) : undefined}
      screenName="Notices"
    >
      {notices
        .filter(notice => shownNotices.includes(notice))
        .map(notice => (
          <NoticeRow key={notice.id} notice={notice} isCompact />
        ))}
      {notices.length === 0 && (
        <ListRow
          icon="megaphone-outline"
          title={t('notices.empty.title')}
          subtitle={t('notices.empty.publisher')}
        />
      )}
    </Section>
  );
}
