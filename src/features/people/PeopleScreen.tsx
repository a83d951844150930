import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { filterByQuery } from '../../lib/search';
import { useAppSelector, useHasRight, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { selectSortedPeople } from './selectors';

export function PeopleScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const groups = useTable('groups');
  const [query, setQuery] = useState('');

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen
      title={t('people.title')}
      hasList
      addButton={{ label: t('people.add'), onPress: () => navigation.navigate('PersonForm', {}) }}
    >
      <VirtualList
        header={
          <SearchBox label={t('people.search', { count: people.length })} value={query} onChange={setQuery} />
        }
        sections={[{ items: filterByQuery(people, query, getFullName) }]}
        getKey={person => person.id}
        renderItem={person => (
          <ListRow
            leading={<Avatar name={getFullName(person)} />}
            title={getFullName(person)}
            subtitle={findRecord(groups, person.groupId)?.name}
            trailing={<WaitingBadge recordId={person.id} />}
            onPress={() => navigation.navigate('PersonForm', { personId: person.id })}
          />
        )}
        emptyState={
          <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
        }
      />
    </Screen>
  );
}
