import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectCongregation, selectIsAdmin } from '../../store/selectors';
import { PersonalCodeCard } from './PersonalCodeCard';
import { canManageAccess, type Member } from './selectors';
import { getSignInStatus, SIGN_IN_STYLES } from './signInStatus';
import { useIssueCodes } from './useIssueCodes';

/** Whether an active person has signed in, and the button that issues their code. */
export function SignInCard({ member }: { member: Member }): ReactElement {
  const { t } = useLocale();
  const isAdmin = useAppSelector(selectIsAdmin);
  const congregationCode = useAppSelector(selectCongregation).code;
  const { codes, isIssuing, issueCodes, clearCodes } = useIssueCodes();
  const status = getSignInStatus(member);
  const canManage = canManageAccess(isAdmin, member);
  return (
    <Card>
      <Row>
        <Icon name={SIGN_IN_STYLES[status].icon} color={SIGN_IN_STYLES[status].color} size={28} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">{t(`people.signIn.${status}`)}</Text>
          <Text variant="secondary" color="textMuted">
            {t(canManage ? `people.signIn.${status}Hint` : 'people.signIn.adminOnly')}
          </Text>
        </Stack>
      </Row>
      {canManage && (
        <Button
          variant={member.hasCode ? 'outline' : 'primary'}
          icon="qr-code-outline"
          label={t(member.hasCode ? 'people.code.reset' : 'people.code.generate')}
          isLoading={isIssuing}
          onPress={() => issueCodes([member])}
        />
      )}
      {codes && (
        <Sheet
          title={getFullName(member)}
          onClose={clearCodes}
          footer={<Button label={t('common.done')} onPress={clearCodes} />}
        >
          <Banner icon="eye-off-outline" message={t('people.code.shownOnce')} />
          <PersonalCodeCard congregationCode={congregationCode ?? ''} personalCode={codes[member.id]} />
        </Sheet>
      )}
    </Card>
  );
}
