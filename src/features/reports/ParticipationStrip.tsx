import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../../components/Stack';
import { createStyles, SPACING } from '../../theme';

/** One segment a month, oldest first, filled for participation. The text beside it states the count. */
export function ParticipationStrip({ participation }: { participation: boolean[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden style={styles.strip}>
      {participation.map((hasParticipated, index) => (
        <View key={index} style={[styles.segment, hasParticipated && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { marginTop: SPACING.xs },
  segment: { width: 22, height: 7, borderRadius: 4, borderWidth: 1, borderColor: colors.textMuted },
  filled: { borderColor: colors.success, backgroundColor: colors.success },
}));
