import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatMonthTitle } from './describeReport';
import { findLock, HISTORY_YEAR_COUNT, listMonthsUntil } from './months';

export function MonthPicker({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const currentMonth = getMonth(useAppSelector(selectToday));
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMonthTitle(month, locale);
  return (
    <>
      <Touchable
        aria-label={`${t('reports.chooseMonth')}: ${title}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('reports.chooseMonth')}
          options={listMonthsUntil(currentMonth, HISTORY_YEAR_COUNT * 12)
            .reverse()
            .map(value => ({
              value,
              label: formatMonthTitle(value, locale),
              description: findLock(tables, value) && t('reports.status.locked'),
            }))}
          value={month}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
