import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../i18n';
import { useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { listEvents } from './history';

const ACTION_ICONS = {
  assigned: { icon: 'person-add-outline', iconColor: 'accent' },
  worked: { icon: 'checkmark-circle-outline', iconColor: 'success' },
  returned: { icon: 'return-down-back', iconColor: 'textMuted' },
} as const;

export function TerritoryHistory({ territoryId }: { territoryId: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const people = useTable('people');
  const events = listEvents(useTable('territoryEvents'), territoryId).reverse();
  return (
    <>
      <SectionTitle title={t('territories.history.title')} />
      <RowCard>
        {events.map(({ id, action, personId, at }) => (
          <ListRow
            key={id}
            {...ACTION_ICONS[action]}
            title={t(`territories.history.${action}`, { name: getPersonName(people, personId, locale) })}
            subtitle={locale.formatDate(at, 'dayMonthYear')}
          />
        ))}
        {events.length === 0 && (
          <ListRow
            icon="time-outline"
            iconColor="textMuted"
            title={t('territories.history.empty')}
            titleColor="textMuted"
          />
        )}
      </RowCard>
    </>
  );
}
