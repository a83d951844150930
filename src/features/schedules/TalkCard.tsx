import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Meeting, Part } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { useTable } from '../../store/hooks';
import { SPACING, useIsLargeText } from '../../theme';
import { getPersonName } from '../people/selectors';
import { getPartTitle } from './agenda';
import { AssignLink, OwnHighlight, ROW_PADDING, TapArea } from './agendaParts';
import { PartBadges } from './PartBadges';
import type { PartEditor } from './partEditor';
import { PersonName } from './PersonName';
import { findOpenPosition, listPositions } from './positions';

interface TalkCardProps {
  meeting: Meeting;
  part: Part;
  /** Absent for an outgoing talk. */
  startTime?: string;
  editor?: PartEditor;
}

function Speaker({ part }: { part: Part }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const people = useTable('people');
  const { speakerExternal, assigneeId, externalCongregation } = part;
  const badge = speakerExternal ? <Badge label={t('schedules.talks.visiting')} /> : null;
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.speaker}>
      <Avatar icon="person" name={speakerExternal || getPersonName(people, assigneeId, locale)} />
      <Stack fill gap="none" align="flex-start">
        {speakerExternal ? (
          <Text variant="bodyStrong">{speakerExternal}</Text>
        ) : (
          <PersonName personId={assigneeId} variant="bodyStrong" />
        )}
        {speakerExternal && externalCongregation ? (
          <Text variant="secondary" color="textMuted">
            {externalCongregation}
          </Text>
        ) : null}
        {isLargeText && badge}
      </Stack>
      {!isLargeText && badge}
    </Row>
  );
}

export function TalkCard({ meeting, part, startTime, editor }: TalkCardProps): ReactElement {
  const { t } = useLocale();
  const title = getPartTitle(part, t);
  const positions = listPositions(meeting, part);
  const openPosition = editor && findOpenPosition(meeting, part);
  const isOutgoing = part.type === 'outgoing_talk';
  const hasSpeaker = Boolean(part.speakerExternal) || (positions.length > 0 && !openPosition);
  return (
    <RowCard>
      <OwnHighlight positions={positions}>
        <TapArea onPress={editor && (() => editor.openPart(part))} style={styles.content}>
          <Text variant="secondary" color="textMuted">
            {joinDetails([
              startTime,
              isOutgoing &&
                part.externalCongregation &&
                t('schedules.talks.inCongregation', { name: part.externalCongregation }),
              part.outlineNumber !== null && t('schedules.numberedOutline', { number: part.outlineNumber }),
              preventLineBreaks(t('common.minutes', { minutes: part.minutes })),
            ])}
          </Text>
          <Text variant={isOutgoing ? 'bodyStrong' : 'figureSmall'}>{title}</Text>
          {hasSpeaker && <Speaker part={part} />}
          <PartBadges part={part} positions={editor ? positions : []} />
        </TapArea>
        {openPosition && (
          <AssignLink
            label={t('schedules.choose.speaker')}
            context={title}
            onPress={() => editor.pickPerson(part, openPosition)}
            style={styles.link}
          />
        )}
      </OwnHighlight>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, padding: ROW_PADDING },
  speaker: { marginTop: SPACING.sm },
  link: {
    alignSelf: 'flex-start',
    marginTop: -ROW_PADDING,
    paddingHorizontal: ROW_PADDING,
    paddingBottom: SPACING.xs,
  },
});
