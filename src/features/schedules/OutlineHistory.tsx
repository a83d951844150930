import type { ReactElement } from 'react';

import type { Part } from '../../api/types';
import { Banner } from '../../components/Banner';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useOutlineHistory } from './useOutlineHistory';

interface OutlineHistoryProps {
  part: Part;
  date: string;
  onUseTitle: (title: string) => void;
}

/** Says when the congregation last heard the part's outline, and offers that talk's title. */
export function OutlineHistory({ part, date, onUseTitle }: OutlineHistoryProps): ReactElement | null {
  const { t, formatDate } = useLocale();
  const { previous, next, isComplete } = useOutlineHistory(part.outlineNumber, date);
  const knownTitle = (previous ?? next)?.part.title;
  if (!part.outlineNumber) {
    return null;
  }
  return (
    <Banner
      icon={next ? 'warning' : 'time-outline'}
      color={next ? 'warning' : 'accent'}
      message={joinDetails([
        previous
          ? t('schedules.talks.lastGiven', { date: formatDate(previous.date, 'dayMonthYearShort') })
          : t(isComplete ? 'schedules.talks.neverGiven' : 'schedules.talks.notGivenRecently'),
        next && t('schedules.talks.alsoPlanned', { date: formatDate(next.date, 'dayMonthYearShort') }),
      ])}
      action={
        knownTitle && knownTitle !== part.title
          ? { label: t('schedules.talks.useTitle'), onPress: () => onUseTitle(knownTitle) }
          : undefined
      }
    />
  );
}
