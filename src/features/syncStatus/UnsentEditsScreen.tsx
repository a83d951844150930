import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { getDefinition } from '../../sync/mutation';
import { isUnsent } from '../../sync/MutationQueue';
import { FailedEditCard } from './FailedEditCard';

export function UnsentEditsScreen(): ReactElement {
  const locale = useLocale();
  const { t, formatTimestamp } = locale;
  const { engine, registry } = useWorkspace();
  const { isRunning, runAction } = useAsyncAction();
  const tables = useAppSelector(selectTables);
  const mutations = useAppSelector(state => state.sync.mutations);
  const waitingMutations = mutations.filter(isUnsent);
  const hasFailures = mutations.some(mutation => mutation.error);

  return (
    <Screen title={t('sync.unsentEdits')}>
      {hasFailures && <SectionLabel label={t('sync.notSaved')} color="primaryText" icon="alert-circle" />}
      {mutations.map(
        mutation =>
          mutation.error && <FailedEditCard key={mutation.id} mutation={mutation} error={mutation.error} />,
      )}
      {waitingMutations.length > 0 && (
        <>
          <SectionLabel label={t('sync.waitingToSend')} color="warning" icon="time" />
          <RowCard>
            {waitingMutations.map(({ id, type, payload, createdAt }) => (
              <ListRow
                key={id}
                title={getDefinition(registry, type).describe(payload, locale, tables)}
                subtitle={formatTimestamp(createdAt)}
              />
            ))}
          </RowCard>
          <Button
            variant="outline"
            label={t('sync.sendNow')}
            isLoading={isRunning}
            onPress={() => runAction(() => engine.synchronize())}
          />
        </>
      )}
      {!hasFailures && waitingMutations.length === 0 && (
        <EmptyState icon="cloud-done" title={t('sync.allSent')} message={t('sync.allSentMessage')} />
      )}
    </Screen>
  );
}
