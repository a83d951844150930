import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
}

/** A serif title above a card, with an optional link. */
export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <Row justify="space-between" wrap gap="none" style={styles.title}>
      <Text variant="title" role="heading" style={[styles.text, styles.titleText]}>
        {title}
      </Text>
      {action && <Button variant="text" isCompact {...action} />}
    </Row>
  );
}

function SectionLabelView({
  label,
  icon,
  color = 'textMuted',
}: {
  label: string;
  icon?: IconName;
  color?: ColorName;
}): ReactElement {
  return (
    <Row gap="sm" style={styles.label}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="label" role="heading" color={color} style={[styles.text, styles.upperCase]}>
        {label}
      </Text>
    </Row>
  );
}

/** A small upper-case label above a card. */
export const SectionLabel = memo(SectionLabelView);

// The negative margins pull each heading toward its card, within the page's even gaps.
const styles = StyleSheet.create({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.md,
    marginTop: -SPACING.xs,
    columnGap: SPACING.md,
    alignContent: 'center',
  },
  titleText: { paddingVertical: SPACING.sm },
  label: { marginBottom: -SPACING.xs, marginTop: SPACING.xs },
  text: { flexShrink: 1 },
  upperCase: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
