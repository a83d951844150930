import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ErrorInfo } from '../../api/errors';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { FieldError } from '../../components/form/FieldFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useDescribeError, useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { getDefinition } from '../../sync/mutation';
import type { QueuedMutation } from '../../sync/MutationQueue';
import { findRecord } from '../../sync/tables';
import { type ColorName, SPACING, useTheme } from '../../theme';

export function FailedEditCard({
  mutation,
  error,
}: {
  mutation: QueuedMutation;
  error: ErrorInfo;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { engine, registry } = useWorkspace();
  const confirm = useConfirm();
  const describeError = useDescribeError();
  const tables = useAppSelector(selectTables);
  const definition = getDefinition(registry, mutation.type);
  const description = definition.describe(mutation.payload, locale, tables);
  const isConflict = error.code === 'conflict';
  const currentText = isConflict && definition.describeCurrent?.(mutation.payload, locale, tables);
  const otherEditor = findRecord(tables.people, error.details.changedByPersonId as string | undefined);

  async function discardEdit(): Promise<void> {
    if (
      await confirm({
        title: t('sync.discardTitle'),
        message: description,
        confirmLabel: t('common.discard.confirm'),
      })
    ) {
      await engine.discard(mutation.id);
    }
  }

  return (
    <Card>
      <FieldError
        message={otherEditor ? t('sync.changedBy', { name: getFullName(otherEditor) }) : describeError(error)}
      />
      <Version
        label={t('sync.yourEdit', { time: locale.formatTimestamp(mutation.createdAt) })}
        text={description}
        color="accent"
      />
      {currentText ? <Version label={t('sync.currentVersion')} text={currentText} color="textMuted" /> : null}
      <ButtonRow>
        <Button variant="danger" label={t('common.discard.confirm')} onPress={discardEdit} />
        <Button
          variant="outline"
          label={t(isConflict ? 'sync.useMine' : 'common.retry')}
          onPress={() => engine.retry(mutation.id)}
        />
      </ButtonRow>
    </Card>
  );
}

interface VersionProps {
  label: string;
  text: string;
  color: ColorName;
}

/** One version of the edited record, beside a rule in `color`. */
function Version({ label, text, color }: VersionProps): ReactElement {
  return (
    <Stack gap="none" style={[styles.version, { borderColor: useTheme().colors[color] }]}>
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ version: { paddingLeft: SPACING.md, borderLeftWidth: 3 } });
