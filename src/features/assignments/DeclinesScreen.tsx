import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectIsElder } from '../../store/selectors';
import { OpenDeclineRow } from './OpenDeclineRow';
import { ReplacementSheet } from './ReplacementSheet';
import { type OpenDecline, selectOpenDeclines } from './selectors';

export function DeclinesScreen(): ReactElement {
  const { t } = useLocale();
  const openDeclines = useAppSelector(selectOpenDeclines);
  const [selected, setSelected] = useState<OpenDecline>();

  if (!useAppSelector(selectIsElder)) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen title={t('assignments.declines.title')} hasList>
      <VirtualList
        sections={[{ items: openDeclines }]}
        getKey={({ decline }) => decline.id}
        renderItem={openDecline => (
          <OpenDeclineRow {...openDecline} onResolve={() => setSelected(openDecline)} />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('assignments.declines.empty.title')}
            message={t('assignments.declines.empty.message')}
          />
        }
      />
      {selected && <ReplacementSheet {...selected} onClose={() => setSelected(undefined)} />}
    </Screen>
  );
}
