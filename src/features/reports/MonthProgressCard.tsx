import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import type { Tables } from '../../sync/tables';
import { SPACING, useIsLargeText } from '../../theme';
import { isMonthOpen } from './months';
import { remindMissingPeople } from './mutations';
import { ProgressRing } from './ProgressRing';
import { listMissingPeople, type Reporter } from './reporters';

interface MonthProgressCardProps {
  tables: Tables;
  month: string;
  reporters: Reporter[];
  monthPicker: ReactElement;
}

export function MonthProgressCard({
  tables,
  month,
  reporters,
  monthPicker,
}: MonthProgressCardProps): ReactElement {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const today = useAppSelector(selectToday);
  const isLargeText = useIsLargeText();
  const missingCount = listMissingPeople(reporters).length;
  const receivedCount = reporters.length - missingCount;
  const isRemindedToday = Object.values(tables.reportReminders).some(({ sentOn }) => sentOn === today);

  async function sendReminder(): Promise<void> {
    if (await runAction(() => engine.submitOnline(remindMissingPeople, { month }))) {
      showToast(t('reports.remind.sent'));
    }
  }

  return (
    <Card style={styles.card}>
      <Row>
        {!isLargeText && <ProgressRing count={receivedCount} totalCount={reporters.length} />}
        <Stack fill gap="none" align="flex-start">
          {monthPicker}
          <Text variant="secondary" color="textMuted" style={styles.progress}>
            {t('reports.progress', { received: receivedCount, count: reporters.length })}
          </Text>
          {missingCount > 0 && isMonthOpen(tables, month, today) && (
            <Button
              variant="text"
              isCompact
              icon={isRemindedToday ? 'checkmark' : undefined}
              label={t(isRemindedToday ? 'reports.remind.doneToday' : 'reports.remind.action', {
                count: missingCount,
              })}
              isDisabled={isRemindedToday}
              isLoading={isRunning}
              onPress={sendReminder}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  progress: { marginTop: -SPACING.xs },
});
