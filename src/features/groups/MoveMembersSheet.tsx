import { type ReactElement, useState } from 'react';

import type { Group } from '../../api/types';
import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitMutation } from '../../store/hooks';
import { MemberChecklist } from '../people/MemberChecklist';
import { selectActiveMembers, selectSortedGroups } from '../people/selectors';
import { moveGroupMembers } from './mutations';

interface MoveMembersSheetProps {
  /** Undefined stands for the people without a group. */
  group: Group | undefined;
  /** `in` picks people to add to `group`; `out` picks its members, and then their new group. */
  direction: 'in' | 'out';
  onClose: () => void;
}

export function MoveMembersSheet({ group, direction, onClose }: MoveMembersSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitMutation();
  const members = useAppSelector(state => selectActiveMembers(state, locale));
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const [personIds, setPersonIds] = useState<string[]>([]);
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const groupId = group?.id ?? null;
  const count = personIds.length;
  const targetOptions = [
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('people.noGroup') },
  ].filter(option => option.value !== groupId);

  async function moveMembers(targetId: string | null): Promise<void> {
    if (await submitMutation(moveGroupMembers, { personIds, groupId: targetId })) {
      showToast(t('groups.moved', { count }));
      onClose();
    }
  }

  return (
    <>
      <Sheet
        title={t(`groups.move.${direction}`)}
        subtitle={group?.name}
        hasList
        onClose={onClose}
        footer={
          <Button
            label={t(`groups.move.${direction}Confirm`, { count })}
            isDisabled={count === 0}
            onPress={() => (direction === 'in' ? moveMembers(groupId) : setIsChoosingGroup(true))}
          />
        }
      >
        <MemberChecklist
          members={members.filter(member => (member.groupId === groupId) === (direction === 'out'))}
          checkedIds={personIds}
          onChange={setPersonIds}
        />
      </Sheet>
      {isChoosingGroup && (
        <OptionSheet
          title={t('groups.move.target')}
          options={targetOptions}
          onSelect={moveMembers}
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </>
  );
}
