import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectIsElder } from '../../store/selectors';
import { getPersonName } from '../people/selectors';
import { AssignmentRow } from './AssignmentRow';
import { ReplacementSheet } from './ReplacementSheet';
import { type OpenDecline, selectOpenDeclines } from './selectors';

export function DeclinesScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const people = useTable('people');
  const openDeclines = useAppSelector(selectOpenDeclines);
  const [selected, setSelected] = useState<OpenDecline>();

  if (!useAppSelector(selectIsElder)) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <Screen
      title={t('assignments.declines.title')}
      subtitle={openDeclines.length > 0 ? t('assignments.declines.hint') : undefined}
      hasList
    >
      <VirtualList
        sections={[{ items: openDeclines }]}
        getKey={({ decline }) => decline.id}
        renderItem={({ decline, assignment }) => (
          <AssignmentRow assignment={assignment} onPress={() => setSelected({ decline, assignment })}>
            <Text variant="secondaryStrong" color="warning">
              {t('assignments.declines.person', { name: getPersonName(people, decline.personId, locale) })}
            </Text>
            {decline.reason ? <Text variant="secondary">{decline.reason}</Text> : null}
          </AssignmentRow>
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
