import { type ReactElement, useState } from 'react';

import { buildRequest } from '../../api/request';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { normalizeText } from '../../lib/search';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { selectCongregation } from '../../store/selectors';
import { useSession } from '../auth/session';
import { usePreferences } from '../settings/preferences';
import { useVerifiedAction } from './useVerifiedAction';

export function DeleteCongregationScreen(): ReactElement {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const { signOut } = useSession();
  const { updatePreferences } = usePreferences();
  const { name } = useAppSelector(selectCongregation);
  const { secondStepSheet, isRunning, runVerifiedAction } = useVerifiedAction();
  const [typedName, setTypedName] = useState('');

  async function deleteCongregation(): Promise<void> {
    await engine.send(buildRequest('delete', '/congregation', {}));
    updatePreferences({ lastCongregationCode: '' });
    await signOut();
    showToast(t('admin.delete.done', { name }));
  }

  return (
    <Screen
      title={t('admin.delete.title')}
      canRefresh={false}
      footer={
        <Button
          label={t('admin.delete.confirm')}
          isDisabled={normalizeText(typedName.trim()) !== normalizeText(name)}
          isLoading={isRunning}
          onPress={() => runVerifiedAction(deleteCongregation)}
        />
      }
    >
      <Text>{t('admin.delete.message', { name })}</Text>
      <Banner icon="warning" message={t('admin.delete.warning')} />
      <TextField
        label={t('auth.fields.name')}
        hint={t('admin.delete.typeName', { name })}
        value={typedName}
        onChange={setTypedName}
        autoCorrect={false}
      />
      {secondStepSheet}
    </Screen>
  );
}
