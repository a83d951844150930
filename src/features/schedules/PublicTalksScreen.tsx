import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import { filterByQuery } from '../../lib/search';
import { joinDetails } from '../../lib/text';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectIsElder, selectToday } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { getPartTitle } from './agenda';
import { selectTalks, type Talk } from './talks';
import { useOlderTalks } from './useOlderTalks';

const VIEWS = ['upcoming', 'history', 'outgoing'] as const;
type TalkView = (typeof VIEWS)[number];

/** `talks` are newest first. */
function filterByView(talks: Talk[], view: TalkView, today: string): Talk[] {
  if (view === 'outgoing') {
    return talks.filter(({ part }) => part.type === 'outgoing_talk');
  }
  const publicTalks = talks.filter(({ part }) => part.type === 'public_talk');
  return view === 'history'
    ? publicTalks.filter(({ date }) => date < today)
    : publicTalks.filter(({ date }) => date >= today).reverse();
}

export function PublicTalksScreen(): ReactElement {
  const locale = useLocale();
  const { t, formatMonth } = locale;
  const openTab = useOpenTab();
  const people = useTable('people');
  const meetings = useTable('meetings');
  const today = useAppSelector(selectToday);
  const syncedTalks = useAppSelector(selectTalks);
  const older = useOlderTalks();
  const [view, setView] = useState<TalkView>('upcoming');
  const [query, setQuery] = useState('');

  const getSpeaker = ({ part }: Talk): string =>
    part.speakerExternal || getPersonName(people, part.assigneeId, locale);
  const viewTalks = filterByView([...syncedTalks].reverse().concat(older.talks), view, today);
  // A number finds exactly that outline: "5" does not find 15 or 51.
  const talks = /^\d+$/.test(query.trim())
    ? viewTalks.filter(({ part }) => part.outlineNumber === Number(query))
    : filterByQuery(
        viewTalks,
        query,
        talk => `${talk.part.title} ${getSpeaker(talk)} ${talk.part.externalCongregation}`,
      );

  function renderTalk(talk: Talk): ReactElement {
    const { part, date } = talk;
    const speaker = getSpeaker(talk);
    const isSynced = part.meetingId in meetings;
    return (
      <ListRow
        leading={<DateTile date={date} />}
        title={getPartTitle(part, t)}
        subtitle={joinDetails([
          part.outlineNumber !== null && t('schedules.numberedOutline', { number: part.outlineNumber }),
          speaker,
          part.externalCongregation,
        ])}
        trailing={
          !speaker && date >= today && <Badge color="warning" label={t('schedules.talks.noSpeaker')} />
        }
        onPress={
          isSynced ? () => openTab('Schedules', { tab: 'weekend', weekStart: part.weekStart }) : undefined
        }
      />
    );
  }

  if (!useAppSelector(selectIsElder)) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen
      hasList
      title={t('schedules.talks.title')}
      toolbar={
        <SegmentedControl
          value={view}
          onChange={setView}
          options={VIEWS.map(value => ({ value, label: t(`schedules.talks.views.${value}`) }))}
        />
      }
    >
      <VirtualList
        header={<SearchBox label={t('schedules.talks.search')} initialValue={query} onChange={setQuery} />}
        sections={[...groupBy(talks, ({ date }) => getMonth(date))].map(([month, items]) => ({
          label: formatMonth(month),
          items,
        }))}
        getKey={({ part }) => part.id}
        renderItem={renderTalk}
        footer={
          view !== 'upcoming' &&
          (older.hasMore ? (
            <Button
              variant="outline"
              label={t('schedules.talks.loadOlder')}
              isLoading={older.isLoading}
              onPress={older.loadMore}
            />
          ) : (
            <Text variant="secondary" color="textMuted" align="center">
              {t('schedules.talks.noOlder')}
            </Text>
          ))
        }
        emptyState={
          query ? (
            <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
          ) : (
            <EmptyState
              icon="mic"
              title={t('schedules.talks.emptyTitle')}
              message={t('schedules.talks.emptyMessage')}
            >
              <Button
                label={t('schedules.talks.openWeekend')}
                onPress={() => openTab('Schedules', { tab: 'weekend' })}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
