/** The pieces that the rows and cards of both agendas share. */
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { createStyles, MIN_TOUCH_SIZE, SPACING, tintColor } from '../../theme';
import type { Position } from './positions';

export const ROW_PADDING = 14;

interface AreaProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button for an editor, and one block of text for a reader. */
export function TapArea({ onPress, style, children }: AreaProps & { onPress?: () => void }): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

/** Tints its content if the viewer holds one of `positions`. */
export function OwnHighlight({
  positions,
  style,
  children,
}: AreaProps & { positions: Position[] }): ReactElement {
  const styles = useStyles();
  const viewerId = useAppSelector(selectViewerId);
  const isOwn = positions.some(({ personId }) => personId === viewerId);
  return <View style={[style, isOwn && styles.highlighted]}>{children}</View>;
}

interface AssignLinkProps {
  label: string;
  /** What the position belongs to, for screen readers. */
  context: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AssignLink({ label, context, onPress, style }: AssignLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${context}`} onPress={onPress} style={[styles.link, style]}>
      <Icon name="add-circle-outline" color="warning" size={18} />
      <Text variant="secondaryStrong" color="warning" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { backgroundColor: tintColor(colors.accent) },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
}));
