import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight, useTable } from '../../store/hooks';
import { selectIsAdmin, selectViewerId } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { IssuedCodes } from './IssuedCodes';
import { MemberChecklist } from './MemberChecklist';
import { canManageAccess, type Member, selectActiveMembers } from './selectors';
import { getSignInStatus, SIGN_IN_STYLES } from './signInStatus';
import { useIssueCodes } from './useIssueCodes';

function CodeBadge({ member }: { member: Member }): ReactElement | null {
  const { t } = useLocale();
  const status = getSignInStatus(member);
  return member.hasCode ? (
    <Badge color={SIGN_IN_STYLES[status].color} label={t(`people.signIn.${status}`)} />
  ) : null;
}

/** Issues codes to many people at once: those of `groupId`, or of the whole congregation. */
export function CodeCardsScreen({ route }: StaticScreenProps<{ groupId?: string }>): ReactElement {
  const { groupId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const isAdmin = useAppSelector(selectIsAdmin);
  const viewerId = useAppSelector(selectViewerId);
  const group = findRecord(useTable('groups'), groupId);
  // The viewer is left out, so that "Select all" cannot replace their own code by accident.
  const members = useAppSelector(state => selectActiveMembers(state, locale)).filter(
    member =>
      member.id !== viewerId && canManageAccess(isAdmin, member) && (!groupId || member.groupId === groupId),
  );
  const [checkedIds, setCheckedIds] = useState(() =>
    members.filter(member => !member.hasCode).map(member => member.id),
  );
  const checkedMembers = members.filter(member => checkedIds.includes(member.id));
  const { codes, isIssuing, issueCodes } = useIssueCodes();

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (codes) {
    return <IssuedCodes codes={codes} />;
  }
  return (
    <Screen
      title={t('people.cards.title')}
      subtitle={group?.name}
      hasList
      footer={
        members.length > 0 && (
          <Button
            label={t('people.cards.generate', { count: checkedMembers.length })}
            isDisabled={checkedMembers.length === 0}
            isLoading={isIssuing}
            onPress={() => issueCodes(checkedMembers)}
          />
        )
      }
    >
      <MemberChecklist
        header={members.length > 0 && <Text color="textMuted">{t('people.cards.hint')}</Text>}
        members={members}
        checkedIds={checkedIds}
        onChange={setCheckedIds}
        renderBadge={member => <CodeBadge member={member} />}
      />
    </Screen>
  );
}
