import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { Meeting } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ClosingGap, EnteringRow, useRowTransitions } from '../../components/rowTransitions';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useHasRight, useSubmitMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { SPACING } from '../../theme';
import { type AgendaItem, buildAgenda, getAgendaItemTitle, getPartTitle } from './agenda';
import { insertPartId } from './edits';
import { MeetingTotal } from './MeetingTotal';
import { editMeeting } from './mutations';
import { PartOrderRow, type RowAction } from './PartOrderRow';
import { useDeletePart } from './useDeletePart';

export function PartOrderScreen({ route }: StaticScreenProps<{ meetingId: string }>): ReactElement {
  const meeting = findRecord(useTable('meetings'), route.params.meetingId);
  if (!useHasRight('schedules')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (!meeting) {
    return <UnavailableScreen reason="missing" />;
  }
  // Only this screen uses Gesture Handler. At the app's root, it would load Reanimated at every launch.
  return (
    <GestureHandlerRootView>
      <PartOrder meeting={meeting} />
    </GestureHandlerRootView>
  );
}

function PartOrder({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const submitMutation = useSubmitMutation();
  const deletePart = useDeletePart(submitMutation);
  // The list needs the new order at the drop, before the edit has been stored.
  const [pendingOrder, setPendingOrder] = useState<string[]>();
  const [selectedId, setSelectedId] = useState<string>();
  const { items, totalMinutes } = buildAgenda(
    { ...meeting, partOrder: pendingOrder ?? meeting.partOrder },
    useTable('parts'),
  );
  const { insertedKeys, gap } = useRowTransitions(items.map(({ part }) => part.id));
  const selected = items.find(({ part }) => part.id === selectedId);

  async function movePart(fromIndex: number, toIndex: number): Promise<void> {
    const { part } = items[fromIndex];
    const precedingPartIds = items
      .map(item => item.part.id)
      .filter(id => id !== part.id)
      .slice(0, toIndex);
    setPendingOrder(insertPartId(meeting.partOrder, part.id, precedingPartIds));
    AccessibilityInfo.announceForAccessibility(
      t('schedules.order.moved', {
        title: getPartTitle(part, t),
        position: toIndex + 1,
        total: items.length,
      }),
    );
    await submitMutation(editMeeting, {
      id: meeting.id,
      edit: { changes: {}, movedParts: [{ id: part.id, precedingPartIds }] },
    });
    setPendingOrder(undefined);
  }

  function listActions(item: AgendaItem): RowAction[] {
    const { part } = item;
    const index = items.indexOf(item);
    const actions: (RowAction | false)[] = [
      index > 0 && {
        name: 'moveUp',
        icon: 'arrow-up',
        label: t('schedules.order.moveUp'),
        onPress: () => movePart(index, index - 1),
      },
      index < items.length - 1 && {
        name: 'moveDown',
        icon: 'arrow-down',
        label: t('schedules.order.moveDown'),
        onPress: () => movePart(index, index + 1),
      },
      {
        name: 'edit',
        icon: 'create-outline',
        label: t('schedules.part.edit'),
        onPress: () => navigation.navigate('PartForm', { meetingId: meeting.id, partId: part.id }),
      },
      {
        name: 'delete',
        icon: 'trash-outline',
        label: t('schedules.part.delete'),
        isDestructive: true,
        onPress: () => deletePart(meeting, part),
      },
    ];
    return actions.filter(action => action !== false);
  }

  return (
    <Screen
      hasList
      title={t('schedules.order.title')}
      subtitle={t('schedules.order.hint')}
      actions={
        <IconButton
          icon="add"
          label={t('schedules.part.add')}
          onPress={() => navigation.navigate('PartForm', { meetingId: meeting.id })}
        />
      }
      footer={
        <>
          <MeetingTotal totalMinutes={totalMinutes} />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ReorderableList
        data={items}
        keyExtractor={item => item.part.id}
        onReorder={({ from, to }) => movePart(from, to)}
        renderItem={({ item, index }) => (
          <EnteringRow isInserted={insertedKeys.includes(item.part.id)}>
            <ClosingGap gap={gap} index={index} />
            <PartOrderRow
              item={item}
              actions={listActions(item)}
              onPress={() => setSelectedId(item.part.id)}
            />
          </EnteringRow>
        )}
        initialNumToRender={items.length}
        ListEmptyComponent={
          <EmptyState
            icon="list"
            title={t('schedules.order.emptyTitle')}
            message={t('schedules.order.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
      {selected && (
        <ActionSheet
          title={getAgendaItemTitle(selected, t)}
          actions={listActions(selected)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
