import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme';

export function CenteredHeading(props: { picture: ReactNode; title: string; message: string }): ReactElement {
  return (
    <Stack align="center" gap="xs" style={styles.heading}>
      {props.picture}
      <Text variant="heading" color="heading" role="heading" align="center">
        {props.title}
      </Text>
      <Text color="textMuted" align="center">
        {props.message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm } });
