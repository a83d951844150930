import { Children, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';
import { ClosingGap, EnteringRow, useRowTransitions } from './rowTransitions';
import { ScalingTouchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface for free content. */
export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <ScalingTouchable onPress={onPress} style={cardStyle}>
      {children}
    </ScalingTouchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

function DividerView(): ReactElement {
  return <View style={useStyles().divider} />;
}

export const Divider = memo(DividerView);

/** A surface for a few rows, with a divider between each. Long lists use `VirtualList`. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  const keys = rows.map((row, index) => String(isValidElement(row) ? row.key : index));
  const { insertedKeys, gap } = useRowTransitions(keys);
  return (
    <View style={useStyles().card}>
      {rows.map((row, index) => (
        <EnteringRow key={keys[index]} isInserted={insertedKeys.includes(keys[index])}>
          {index > 0 && <Divider />}
          <ClosingGap gap={gap} index={index} />
          {row}
        </EnteringRow>
      ))}
      <ClosingGap gap={gap} index={rows.length} />
    </View>
  );
}

/** One row's slice of a `RowCard`, for lists that render their rows separately. */
export function RowCardCell(props: { isFirst: boolean; isLast: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !props.isFirst && styles.openTop, !props.isLast && styles.openBottom]}>
      {!props.isFirst && <Divider />}
      {props.children}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: isDark ? 0 : 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
