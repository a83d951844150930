import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { listEvents } from './history';

/** Returns a function that gives the error for a date that would put the history out of order. */
export function useEventDateRule(territoryId: string): (date: string) => string | undefined {
  const { t, formatDate } = useLocale();
  const today = useAppSelector(selectToday);
  const lastEvent = listEvents(useTable('territoryEvents'), territoryId).at(-1);
  return date => {
    if (date > today) {
      return t('territories.errors.territory_date_in_future');
    }
    return lastEvent && date < lastEvent.at
      ? t('territories.dateTooEarly', { date: formatDate(lastEvent.at, 'dayMonthYear') })
      : undefined;
  };
}
