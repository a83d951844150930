import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n';
import { Text } from './Text';

/** A weekday above its day of the month, at the start of a row. */
export function DateTile({ date }: { date: string }): ReactElement {
  const { formatDate } = useLocale();
  return (
    <View accessible aria-label={formatDate(date, 'weekdayDayMonth')} style={styles.tile}>
      <Text variant="label" color="primaryText" maxScale={1.4}>
        {formatDate(date, 'weekdayShort').replace('.', '').toUpperCase()}
      </Text>
      <Text variant="figureSmall">{formatDate(date, 'day')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 42, alignItems: 'center' } });
