import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import { useTable } from '../../store/hooks';
import { SPACING, useIsLargeText } from '../../theme';
import { getPersonName } from '../people/selectors';
import type { GroupProgress } from './groupProgress';
import { listMissingPeople } from './reporters';

export function GroupProgressRow({
  month,
  progress,
}: {
  month: string;
  progress: GroupProgress;
}): ReactElement {
  const { groupKey, group, reporters } = progress;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const overseerName = getPersonName(useTable('people'), group?.overseerId, locale);
  const isLargeText = useIsLargeText();
  const missingCount = listMissingPeople(reporters).length;
  return (
    <Touchable onPress={() => navigation.navigate('MonthReports', { month, groupKey })} style={styles.row}>
      <Stack fill gap="sm">
        <Row justify="space-between" wrap gap="xs">
          <Text variant="bodyStrong" style={isLargeText ? styles.stackedName : styles.name}>
            {group?.name ?? t('reports.noGroup')}
            <Text variant="secondary" color="textMuted">
              {overseerName && ` · ${overseerName}`}
            </Text>
          </Text>
          {missingCount > 0 ? (
            <Badge color="warning" label={t('reports.missingCount', { count: missingCount })} />
          ) : (
            <Badge color="success" label={t('reports.complete')} />
          )}
        </Row>
        <ProgressBar fraction={1 - missingCount / reporters.length} />
      </Stack>
      <Icon name="chevron-forward" color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  stackedName: { width: '100%' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
