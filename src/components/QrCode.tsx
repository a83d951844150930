import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { LIGHT_COLORS, RADIUS, SPACING } from '../theme';

const QR_SIZE = 156;

/** Dark on a light ground in either theme, which cameras need. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={value} size={QR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
