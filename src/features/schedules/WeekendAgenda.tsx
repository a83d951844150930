import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Part } from '../../api/types';
import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { type Agenda, type AgendaItem, getPartTitle } from './agenda';
import { ROW_PADDING, TapArea } from './agendaParts';
import { CardStack } from './CardStack';
import { PartBadges } from './PartBadges';
import type { PartEditor } from './partEditor';
import { PositionLine } from './PositionLine';
import { listPositions } from './positions';
import { SECTION_STYLES, SONG_STYLE } from './sections';
import { TalkCard } from './TalkCard';

export function WeekendAgenda({ agenda, editor }: { agenda: Agenda; editor?: PartEditor }): ReactElement {
  const { t } = useLocale();
  const { meeting, outgoingTalks } = agenda;

  function getLineTitle(part: Part): string {
    if (part.type !== 'weekend_opening' || part.title) {
      return getPartTitle(part, t);
    }
    return part.songNumber
      ? t('schedules.chairmanAndSong', { number: part.songNumber })
      : t('schedules.roles.chairman');
  }

  function renderStudy({ part, startTime }: AgendaItem): ReactElement {
    return (
      <>
        <SectionLabel {...SECTION_STYLES.watchtower} label={t('schedules.sections.watchtower')} />
        <RowCard>
          <TapArea onPress={editor && (() => editor.openPart(part))} style={styles.studyTitle}>
            <Text variant="secondary" color="textMuted">
              {joinDetails([startTime, t('common.minutes', { minutes: part.minutes })])}
            </Text>
            <Text variant="bodyStrong">{getPartTitle(part, t)}</Text>
            <PartBadges part={part} positions={editor ? listPositions(meeting, part) : []} />
          </TapArea>
          {listPositions(meeting, part).map(position => (
            <PositionLine
              key={position.field}
              label={t(`schedules.roles.${position.role.name}`)}
              part={part}
              position={position}
              editor={editor}
            />
          ))}
        </RowCard>
      </>
    );
  }

  function renderSong({ part, startTime }: AgendaItem): ReactElement {
    return (
      <TapArea onPress={editor && (() => editor.openPart(part))} style={styles.song}>
        <Icon name={SONG_STYLE.icon} color={SONG_STYLE.color} size={16} />
        <Text variant="secondary" color="textMuted" style={styles.songTitle}>
          {joinDetails([startTime, getPartTitle(part, t)])}
        </Text>
        <WaitingBadge recordId={part.id} />
      </TapArea>
    );
  }

  function renderItem(item: AgendaItem): ReactElement {
    const { part, startTime } = item;
    if (part.type === 'public_talk' || part.type === 'circuit_talk') {
      return (
        <>
          <SectionLabel {...SECTION_STYLES.publicTalk} label={t(`schedules.partTypes.${part.type}`)} />
          <TalkCard meeting={meeting} part={part} startTime={startTime} editor={editor} />
        </>
      );
    }
    if (part.type === 'watchtower_study') {
      return renderStudy(item);
    }
    if (part.type === 'song') {
      return renderSong(item);
    }
    return (
      <RowCard>
        <PositionLine
          label={joinDetails([startTime, getLineTitle(part)])}
          part={part}
          position={listPositions(meeting, part)[0]}
          showsBadges
          editor={editor}
        />
      </RowCard>
    );
  }

  return (
    <>
      <CardStack items={agenda.items} getKey={({ part }) => part.id} renderItem={renderItem} />
      {outgoingTalks.length > 0 && <SectionLabel icon="car" label={t('schedules.talks.outgoingTitle')} />}
      <CardStack
        items={outgoingTalks}
        getKey={part => part.id}
        renderItem={part => <TalkCard meeting={meeting} part={part} editor={editor} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  studyTitle: { paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md },
  song: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  songTitle: { flexShrink: 1 },
});
