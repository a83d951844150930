import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { countRows, getRowDetails, getRowTitle, getSkipReason } from './describeRow';
import type { ImportKind, ImportPreview } from './useFileImport';

const STATUS_STYLES = {
  new: { icon: 'add-circle-outline', color: 'success' },
  matched: { icon: 'checkmark-circle-outline', color: 'accent' },
  skipped: { icon: 'remove-circle-outline', color: 'warning' },
} as const;

export function RowCounts({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useLocale();
  const { newGroupNames } = preview;
  return (
    <Card>
      <Row gap="xs" align="flex-start" justify="space-around">
        {(['new', 'matched', 'skipped'] as const).map(status => (
          <Stack
            key={status}
            gap="none"
            align="center"
            accessible
            aria-label={`${t(`imports.status.${status}`)}: ${countRows(preview, status)}`}
          >
            <Text variant="figure" color={STATUS_STYLES[status].color}>
              {countRows(preview, status)}
            </Text>
            <Text variant="secondary" color="textMuted" maxScale={1.2}>
              {t(`imports.status.${status}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      {newGroupNames.length > 0 && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('imports.newGroups', { count: newGroupNames.length, names: newGroupNames.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

/** Every row of the file. Skipped rows come first, since they need attention. */
export function RowPreview({ kind, preview }: { kind: ImportKind; preview: ImportPreview }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <VirtualList
      header={<RowCounts preview={preview} />}
      footer={
        countRows(preview, 'matched') > 0 && (
          <Text variant="secondary" color="textMuted">
            {t(`imports.${kind}.matchedHint`)}
          </Text>
        )
      }
      sections={(['skipped', 'new', 'matched'] as const).map(status => ({
        label: t(`imports.status.${status}`),
        items: preview.rows.filter(row => row.status === status),
      }))}
      getKey={row => String(row.number)}
      renderItem={row => (
        <ListRow
          icon={STATUS_STYLES[row.status].icon}
          iconColor={STATUS_STYLES[row.status].color}
          title={getRowTitle(row, locale)}
          subtitle={getRowDetails(row, locale)}
        >
          {row.reason ? (
            <Text variant="secondary" color="warning">
              {getSkipReason(row, locale)}
            </Text>
          ) : null}
        </ListRow>
      )}
      emptyState={<EmptyState icon="document" title={t('imports.noRows')} />}
    />
  );
}
