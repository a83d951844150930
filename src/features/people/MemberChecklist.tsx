import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/ChoiceRows';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import type { Member } from './selectors';
import { useMemberFilter } from './useMemberFilter';

interface MemberChecklistProps {
  members: Member[];
  checkedIds: string[];
  onChange: (checkedIds: string[]) => void;
  header?: ReactNode;
  renderBadge?: (member: Member) => ReactNode;
}

/** Picks any number of people. "Select all" applies to those that the search and filter show. */
export function MemberChecklist({
  members,
  checkedIds,
  onChange,
  header,
  renderBadge,
}: MemberChecklistProps): ReactElement {
  const { t } = useLocale();
  const { controls, matches, emptyState, describeMember } = useMemberFilter(members);
  const checkedIdSet = new Set(checkedIds);
  const areAllChecked = matches.every(member => checkedIdSet.has(member.id));

  function setChecked(changedMembers: Member[], isChecked: boolean): void {
    const ids = new Set(checkedIds);
    changedMembers.forEach(({ id }) => (isChecked ? ids.add(id) : ids.delete(id)));
    onChange([...ids]);
  }

  return (
    <VirtualList
      header={
        <>
          {header}
          {members.length > 0 && controls}
          {matches.length > 0 && (
            <Row justify="space-between" wrap gap="none">
              <Text variant="secondary" color="textMuted">
                {t('people.selection.count', { count: checkedIds.length })}
              </Text>
              <Button
                variant="text"
                isCompact
                label={t(areAllChecked ? 'people.selection.none' : 'people.selection.all')}
                onPress={() => setChecked(matches, !areAllChecked)}
              />
            </Row>
          )}
        </>
      }
      sections={[{ items: matches }]}
      getKey={member => member.id}
      renderItem={member => (
        <CheckboxRow
          hasAvatar
          title={getFullName(member)}
          subtitle={describeMember(member)}
          trailing={renderBadge?.(member)}
          isChecked={checkedIdSet.has(member.id)}
          onChange={isChecked => setChecked([member], isChecked)}
        />
      )}
      emptyState={emptyState}
    />
  );
}
