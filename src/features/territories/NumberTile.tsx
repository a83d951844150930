import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, RADIUS, SPACING } from '../../theme';

export function NumberTile({ number }: { number: string }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text variant={number.length > 4 ? 'label' : 'bodyStrong'} maxScale={1.3} align="center">
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 40,
    maxWidth: 72,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
