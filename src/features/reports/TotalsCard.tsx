import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/Headings';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import type { Tables } from '../../sync/tables';
import { MIN_TOUCH_SIZE, SPACING, useIsLargeText } from '../../theme';
import { getPersonName } from '../people/selectors';
import { getCategoryTotals, listLateReports, TOTAL_CATEGORIES, TOTAL_FIGURES } from './totals';
import { formatTotalsText, HEADLINE_TOTALS, NO_FIGURE } from './totalsText';
import type { MonthTotals } from './types';

interface TotalsCardProps {
  tables: Tables;
  month: string;
  totals: MonthTotals;
}

/** The month's totals in the order in which they are passed on. A tap copies a figure. */
export function TotalsCard({ tables, month, totals }: TotalsCardProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { copyText } = usePlatform();
  const isLargeText = useIsLargeText();
  const cellStyle = [styles.cell, isLargeText && styles.wideCell];
  const lateEntries = listLateReports(tables, month).map(
    report =>
      `${getPersonName(tables.people, report.personId, locale)} (${locale.formatMonth(report.month)})`,
  );

  function copyWithToast(text: string, message: string): void {
    copyText(text);
    showToast(message);
  }

  function getCopyProps(label: string, value: number | null): TouchableProps {
    return {
      'aria-label': t('reports.totals.copyFigure', { label, value: value ?? NO_FIGURE }),
      disabled: value === null,
      onPress: () => copyWithToast(String(value), t('reports.totals.copiedFigure', { value })),
    };
  }

  function renderHeadline(name: (typeof HEADLINE_TOTALS)[number]): ReactElement {
    const label = t(`reports.totals.${name}`);
    return (
      <Touchable key={name} {...getCopyProps(label, totals[name])} style={styles.headline}>
        <Text variant="figure">{totals[name] ?? NO_FIGURE}</Text>
        <Text variant="secondary" color="textMuted" maxScale={1.4}>
          {label}
        </Text>
      </Touchable>
    );
  }

  function renderFigure(label: string, value: number | null): ReactElement {
    return (
      <Touchable key={label} {...getCopyProps(label, value)} style={[cellStyle, styles.figure]}>
        <Text variant="bodyStrong" color={value === null ? 'textMuted' : 'text'} maxScale={1.6}>
          {value ?? NO_FIGURE}
        </Text>
      </Touchable>
    );
  }

  function renderRow(label: string, cells: ReactNode): ReactElement {
    return (
      <Row key={label} gap="none" wrap justify="flex-end" style={styles.row}>
        <View style={isLargeText ? styles.stackedLabel : styles.label}>
          {label ? (
            <Text variant="secondary" style={styles.labelText}>
              {label}
            </Text>
          ) : null}
        </View>
        {cells}
      </Row>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('reports.totals.title')}
        action={{
          label: t('reports.totals.copyAll'),
          onPress: () => copyWithToast(formatTotalsText(month, totals, locale), t('common.copied')),
        }}
      />
      <RowCard>
        <Row align="flex-start" style={styles.row}>
          {HEADLINE_TOTALS.map(renderHeadline)}
        </Row>
        {renderRow(
          '',
          TOTAL_FIGURES.map(figure => (
            <View key={figure} aria-hidden style={[cellStyle, styles.columnLabel]}>
              <Text variant="label" color="textMuted" maxScale={1.5}>
                {t(`reports.shortFigures.${figure}`)}
              </Text>
            </View>
          )),
        )}
        {TOTAL_CATEGORIES.map(category => {
          const label = t(`reports.totals.${category}`);
          const figures = getCategoryTotals(totals, category);
          return renderRow(
            label,
            TOTAL_FIGURES.map(figure =>
              renderFigure(`${label}, ${t(`reports.figures.${figure}`)}`, figures[figure]),
            ),
          );
        })}
      </RowCard>
      {lateEntries.length > 0 && (
        <Banner
          icon="time-outline"
          color="accent"
          message={t('reports.late.included', { count: lateEntries.length, names: lateEntries.join(', ') })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  headline: { flexGrow: 1, flexShrink: 1, minWidth: '36%', paddingVertical: SPACING.md },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  labelText: { paddingVertical: SPACING.xs },
  cell: { width: 56, alignItems: 'flex-end', justifyContent: 'center' },
  wideCell: { width: '33%' },
  figure: { minHeight: MIN_TOUCH_SIZE },
  columnLabel: { paddingVertical: SPACING.sm },
});
