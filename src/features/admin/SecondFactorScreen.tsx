import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { buildRequest } from '../../api/request';
import { RowCard } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { SectionTitle } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { PendingResponse } from '../auth/PendingResponse';
import { PasskeyList } from './PasskeyList';
import { useSecondFactorStatus } from './useSecondFactorStatus';
import { useVerifiedAction } from './useVerifiedAction';

const LOW_RECOVERY_CODE_COUNT = 3;

export function SecondFactorScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { response: status, error, reload } = useSecondFactorStatus();
  const { secondStepSheet, runVerifiedAction } = useVerifiedAction();

  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

  async function replaceRecoveryCodes(): Promise<void> {
    const question = {
      title: t('admin.factor.replaceCodesQuestion'),
      message: t('admin.factor.replaceCodesMessage'),
      confirmLabel: t('common.continue'),
    };
    if (await confirm(question)) {
      runVerifiedAction(async () => {
        const { recoveryCodes } = await engine.send(buildRequest('post', '/auth/recovery-codes', {}));
        navigation.navigate('NewRecoveryCodes', { codes: recoveryCodes });
      });
    }
  }

  return (
    <Screen title={t('admin.factor.title')} canRefresh={false}>
      {status ? (
        <>
          <RowCard>
            <ListRow
              icon="shield-checkmark"
              iconColor="success"
              title={t('admin.factor.replaceAuthenticator')}
              subtitle={t('admin.factor.authenticatorOn')}
              onPress={() => runVerifiedAction(async () => navigation.navigate('ReplaceAuthenticator'))}
            />
            <ListRow
              icon="document-lock-outline"
              iconColor={status.recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : 'accent'}
              title={t('admin.factor.replaceCodes')}
              subtitle={t('admin.factor.codesLeft', { count: status.recoveryCodeCount })}
              onPress={replaceRecoveryCodes}
            />
          </RowCard>
          <SectionTitle title={t('admin.passkeys.title')} />
          <PasskeyList status={status} onChange={reload} />
        </>
      ) : (
        <PendingResponse error={error} reload={reload} />
      )}
      {secondStepSheet}
    </Screen>
  );
}
