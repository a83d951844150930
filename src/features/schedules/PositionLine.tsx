import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Part } from '../../api/types';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { MIN_TOUCH_SIZE, SPACING, useIsLargeText } from '../../theme';
import { AssignLink, OwnHighlight, ROW_PADDING, TapArea } from './agendaParts';
import { PartBadges } from './PartBadges';
import type { PartEditor } from './partEditor';
import { PersonName } from './PersonName';
import type { Position } from './positions';

interface PositionLineProps {
  label: string;
  part: Part;
  /** Absent for a song, or if a visitor has the part. */
  position: Position | undefined;
  editor?: PartEditor;
  /** False if the card around the line shows the part's badges. */
  showsBadges?: boolean;
}

/** A label beside one name. For an editor the label opens the part's form, and the name the picker. */
export function PositionLine({
  label,
  part,
  position,
  editor,
  showsBadges,
}: PositionLineProps): ReactElement {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const pickPerson = editor && position && (() => editor.pickPerson(part, position));
  const nameStyle = [styles.cell, !isLargeText && styles.trailing];
  const nameProps = { variant: 'bodyStrong', align: isLargeText ? 'left' : 'right' } as const;

  function renderName(): ReactElement | null {
    if (pickPerson && !position.personId) {
      return (
        <AssignLink
          label={t('schedules.assignSomeone')}
          context={label}
          onPress={pickPerson}
          style={!isLargeText && styles.trailing}
        />
      );
    }
    return position || part.speakerExternal ? (
      <TapArea onPress={pickPerson} style={nameStyle}>
        {position ? (
          <PersonName personId={position.personId} {...nameProps} />
        ) : (
          <Text {...nameProps}>{part.speakerExternal}</Text>
        )}
      </TapArea>
    ) : null;
  }

  return (
    <OwnHighlight
      positions={position ? [position] : []}
      style={[styles.line, isLargeText ? styles.stacked : styles.sideBySide]}
    >
      <TapArea
        onPress={editor && (() => editor.openPart(part))}
        style={[styles.cell, !isLargeText && styles.leading]}
      >
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        {showsBadges && <PartBadges part={part} positions={editor && position ? [position] : []} />}
      </TapArea>
      {renderName()}
    </OwnHighlight>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.xs },
  stacked: { paddingVertical: SPACING.sm },
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  cell: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  leading: { flex: 1 },
  trailing: { maxWidth: '72%' },
});
