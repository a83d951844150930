import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, SPACING, tintColor, useIsLargeText } from '../theme';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'onLongPress'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A line above the title, such as a time. */
  overline?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Starts the row with the initials of `title`, except at large text sizes, where a name needs the width. */
  hasAvatar?: boolean;
  /** A date tile or another picture, in place of `icon`. */
  leading?: ReactNode;
  /** A badge, a value or a button. At large text sizes it moves below the title. */
  trailing?: ReactNode;
  /** What ends the row. The default is a chevron if the row can be pressed; null is nothing. */
  accessory?: ReactNode;
  /** Marks the row as the viewer's own. */
  isHighlighted?: boolean;
  onPress?: () => void;
  /** More content below the subtitle. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    overline,
    icon,
    iconColor,
    hasAvatar,
    leading,
    trailing,
    accessory,
    isHighlighted,
    onPress,
    children,
    ...touchableProps
  } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isHighlighted && styles.highlighted];
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      {hasAvatar && !isLargeText && <Avatar name={title} />}
      <View style={styles.text}>
        {overline ? (
          <Text variant="secondary" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {accessory === undefined && onPress ? (
        <Icon name="chevron-forward" color="textMuted" size={18} />
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle} pressedStyle={styles.pressed} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: tintColor(colors.accent) },
  pressed: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.xs },
}));
