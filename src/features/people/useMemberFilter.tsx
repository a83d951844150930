import { joinDetails } from '../../lib/text';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { SearchBox } from '../../components/SearchBox';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { filterByQuery } from '../../lib/search';
import { useAppSelector, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { filterMembers, PEOPLE_FILTERS, type PeopleFilter, selectPioneerIds } from './filters';
import type { Member } from './selectors';
import { getStanding } from './standing';

interface MemberFilter {
  /** The search box and the filter chips. */
  controls: ReactElement;
  matches: Member[];
  emptyState: ReactElement;
  /** Returns a row's subtitle: the group and any standing other than publisher. */
  describeMember: (member: Member) => string;
}

/** Search and filters for a list of `members`. A filter that would match nobody has no chip. */
export function useMemberFilter(members: Member[]): MemberFilter {
  const { t } = useLocale();
  const groups = useTable('groups');
  const pioneerIds = useAppSelector(selectPioneerIds);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PeopleFilter>('all');
  const filteredMembers = filterMembers(members, filter, pioneerIds);
  const chips = PEOPLE_FILTERS.map(name => ({
    name,
    count: filterMembers(members, name, pioneerIds).length,
  }));

  function describeMember(member: Member): string {
    const standing = getStanding(member);
    return joinDetails([
      findRecord(groups, member.groupId)?.name,
      standing !== 'publisher' && t(`people.standings.${standing}`),
    ]);
  }

  return {
    controls: (
      <>
        <SearchBox
          label={t('people.search', { count: filteredMembers.length })}
          initialValue={query}
          onChange={setQuery}
        />
        <ChipBar>
          {chips
            .filter(({ name, count }) => count > 0 || name === filter)
            .map(({ name, count }) => (
              <Chip
                key={name}
                label={`${t(`people.filters.${name}`)} ${count}`}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
        </ChipBar>
      </>
    ),
    matches: filterByQuery(
      filteredMembers,
      query,
      member => `${getFullName(member)} ${describeMember(member)}`,
    ),
    emptyState:
      members.length === 0 ? (
        <EmptyState
          icon="people"
          title={t('people.selection.empty')}
          message={t('people.selection.emptyMessage')}
        />
      ) : (
        <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
      ),
    describeMember,
  };
}
