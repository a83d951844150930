import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Meeting, Part } from '../../api/types';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { joinDetails } from '../../lib/text';
import { MIN_TOUCH_SIZE, SPACING, useIsLargeText } from '../../theme';
import { getRoomName } from './agenda';
import { AssignLink, OwnHighlight, ROW_PADDING, TapArea } from './agendaParts';
import { PartBadges } from './PartBadges';
import type { PartEditor } from './partEditor';
import { PART_TYPES } from './partTypes';
import { PersonName } from './PersonName';
import { findOpenPosition, listPositions, type Position } from './positions';

const TIME_WIDTH = 42;
const VERTICAL_PADDING = 11;

interface PartRowProps {
  meeting: Meeting;
  part: Part;
  title: string;
  /** Absent for a part that takes no time. */
  startTime?: string;
  editor?: PartEditor;
}

/** "Ana Ribeiro · with Grace Liu", after the room's name if the meeting has classrooms. */
function RoomPeople({ positions, showsRoom }: { positions: Position[]; showsRoom: boolean }): ReactElement {
  const { t } = useLocale();
  const prefixes: Partial<Record<Position['role']['name'], string>> = {
    assistant: t('schedules.prefixes.assistant'),
    reader: t('schedules.prefixes.reader'),
    chairman: t('schedules.prefixes.chairman'),
  };
  return (
    <Text variant="secondary" color="textMuted">
      {showsRoom && `${getRoomName(positions[0].room, t)} · `}
      {positions.map(({ field, role, personId }, index) => (
        <Fragment key={field}>
          {index > 0 && ' · '}
          {prefixes[role.name] && `${prefixes[role.name]} `}
          <PersonName personId={personId} variant="secondary" color="textMuted" />
        </Fragment>
      ))}
    </Text>
  );
}

function PartRowView({ meeting, part, title, startTime, editor }: PartRowProps): ReactElement {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const positions = listPositions(meeting, part);
  const openPosition = findOpenPosition(meeting, part);
  const showsRooms = positions.some(({ room }) => room > 0);
  const shownPositions = positions.filter(
    ({ personId, field }) => personId || (!editor && field === 'assigneeId'),
  );
  const minutes = startTime && t('common.minutes', { minutes: part.minutes });
  const typeName = part.title && PART_TYPES[part.type].isStudentPart && t(`schedules.partTypes.${part.type}`);
  const detail = joinDetails([typeName, part.speakerExternal]);

  return (
    <OwnHighlight positions={positions}>
      <TapArea onPress={editor && (() => editor.openPart(part))} style={styles.row}>
        {!isLargeText && (
          <Text variant="secondary" color="textMuted" maxScale={1.1} style={styles.time}>
            {startTime}
          </Text>
        )}
        <Stack fill gap="none">
          {isLargeText && startTime && (
            <Text variant="secondary" color="textMuted">
              {joinDetails([startTime, minutes])}
            </Text>
          )}
          <Row align="flex-start" gap="sm">
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {!isLargeText && (
              <Text variant="secondary" color="textMuted" style={styles.minutes}>
                {minutes}
              </Text>
            )}
          </Row>
          {detail ? (
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          ) : null}
          {[...groupBy(shownPositions, ({ room }) => room)].map(([room, roomPositions]) => (
            <RoomPeople key={room} positions={roomPositions} showsRoom={showsRooms} />
          ))}
          <PartBadges part={part} positions={editor ? positions : []} />
        </Stack>
      </TapArea>
      {editor && openPosition && (
        <AssignLink
          label={joinDetails([
            showsRooms && getRoomName(openPosition.room, t),
            openPosition.field === 'assigneeId'
              ? t('schedules.assignSomeone')
              : t(`schedules.choose.${openPosition.role.name}`),
          ])}
          context={title}
          onPress={() => editor.pickPerson(part, openPosition)}
          style={[styles.link, !isLargeText && styles.indented]}
        />
      )}
    </OwnHighlight>
  );
}

/** A midweek part. An editor's tap opens its form, and a link under it fills the first open position. */
export const PartRow = memo(PartRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: VERTICAL_PADDING,
  },
  time: { width: TIME_WIDTH, marginTop: 1 },
  title: { flex: 1 },
  minutes: { marginTop: 1 },
  // The link takes over the row's bottom padding, and keeps its label near the title.
  link: {
    alignSelf: 'flex-start',
    marginTop: -VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: ROW_PADDING,
  },
  indented: { marginLeft: TIME_WIDTH + SPACING.md },
});
