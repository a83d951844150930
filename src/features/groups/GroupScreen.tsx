import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Group } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../components/confirm';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight, useSubmitMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { selectActivePeople } from '../people/selectors';
import { GroupMemberList } from './GroupMemberList';
import { listGroupMembers } from './membership';
import { MoveMembersSheet } from './MoveMembersSheet';
import { deleteGroup } from './mutations';

function GroupActions({ group }: { group: Group }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const { id, name } = group;

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('groups.delete.title', { name }),
      message: t('groups.delete.message'),
      confirmLabel: t('common.delete'),
    };
    if ((await confirm(question)) && (await submitMutation(deleteGroup, { id, name }))) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label={t('people.cards.title')}
        onPress={() => navigation.navigate('CodeCards', { groupId: id })}
      />
      <IconButton
        icon="create-outline"
        label={t('groups.edit')}
        onPress={() => navigation.navigate('GroupForm', { groupId: id })}
      />
      <IconButton
        icon="trash-outline"
        color="primaryText"
        label={t('groups.delete.action')}
        onPress={confirmDeletion}
      />
    </>
  );
}

/** A null `groupId` shows the people without a group. */
export function GroupScreen({ route }: StaticScreenProps<{ groupId: string | null }>): ReactElement {
  const { groupId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const group = findRecord(useTable('groups'), groupId);
  const members = listGroupMembers(
    useAppSelector(state => selectActivePeople(state, locale)),
    group,
  );
  const [direction, setDirection] = useState<'in' | 'out'>();

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (groupId && !group) {
    return <UnavailableScreen reason="missing" />;
  }
  return (
    <Screen
      title={group?.name ?? t('people.noGroup')}
      subtitle={t('people.count', { count: members.length })}
      actions={group && <GroupActions group={group} />}
      hasList
    >
      <GroupMemberList
        group={group}
        members={members}
        onSelect={personId => navigation.navigate('Person', { personId })}
        header={
          <ButtonRow>
            {group && (
              <Button
                variant="outline"
                isCompact
                icon="person-add-outline"
                label={t('groups.move.in')}
                onPress={() => setDirection('in')}
              />
            )}
            {members.length > 0 && (
              <Button
                variant="outline"
                isCompact
                icon="swap-horizontal"
                label={t('groups.move.out')}
                onPress={() => setDirection('out')}
              />
            )}
          </ButtonRow>
        }
      />
      {direction && (
        <MoveMembersSheet group={group} direction={direction} onClose={() => setDirection(undefined)} />
      )}
    </Screen>
  );
}
