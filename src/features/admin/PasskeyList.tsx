import { type ReactElement, useState } from 'react';

import { FIELD_RULES } from '../../api/metadata';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { checkRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { useWorkspace } from '../../store/hooks';
import { registerPasskey } from '../auth/passkeys';
import { useVerifiedAction } from './useVerifiedAction';

function NameSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: (name: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useLocale();
  const [name, setName] = useState(t('admin.passkeys.defaultName'));
  const error = checkRules(name, FIELD_RULES.NewPasskey.name, t);
  return (
    <Sheet
      title={t('admin.passkeys.add')}
      onClose={onClose}
      footer={
        <Button label={t('common.continue')} isDisabled={Boolean(error)} onPress={() => onSubmit(name)} />
      }
    >
      <TextField label={t('admin.passkeys.name')} value={name} onChange={setName} error={error} />
    </Sheet>
  );
}

interface PasskeyListProps {
  status: Schemas['SecondFactorStatus'];
  onChange: () => void;
}

export function PasskeyList({ status, onChange }: PasskeyListProps): ReactElement {
  const { t, formatTimestamp } = useLocale();
  const platform = usePlatform();
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { secondStepSheet, isRunning, runAction, runVerifiedAction } = useVerifiedAction();
  const [isNaming, setIsNaming] = useState(false);
  const unavailableReason = !status.arePasskeysEnabled
    ? t('auth.errors.passkeys_disabled')
    : !platform.isPasskeySupported() && t('admin.passkeys.unsupported');

  function addPasskey(name: string): void {
    setIsNaming(false);
    runVerifiedAction(async () => {
      if (await registerPasskey(engine, platform, name)) {
        showToast(t('admin.passkeys.added'));
        onChange();
      }
    });
  }

  async function removePasskey({ id, name }: Schemas['PasskeyRecord']): Promise<void> {
    const question = {
      title: t('admin.passkeys.removeQuestion', { name }),
      message: t('admin.passkeys.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await confirm(question)) {
      const request = buildRequest('delete', '/auth/passkeys/{passkey_id}', { path: { passkey_id: id } });
      await runAction(() => engine.send(request).then(onChange));
    }
  }

  return (
    <>
      {status.passkeys.length > 0 && (
        <RowCard>
          {status.passkeys.map(passkey => (
            <ListRow
              key={passkey.id}
              icon="finger-print"
              title={passkey.name}
              subtitle={t(passkey.lastUsedAt ? 'admin.passkeys.lastUsed' : 'admin.passkeys.addedAt', {
                time: formatTimestamp(passkey.lastUsedAt ?? passkey.createdAt),
              })}
              accessory={
                <IconButton
                  icon="trash-outline"
                  color="primaryText"
                  label={`${t('common.remove')}: ${passkey.name}`}
                  onPress={() => removePasskey(passkey)}
                />
              }
            />
          ))}
        </RowCard>
      )}
      <Text variant="secondary" color="textMuted">
        {unavailableReason || t('admin.passkeys.hint')}
      </Text>
      {!unavailableReason && (
        <Button
          variant="outline"
          icon="add"
          label={t('admin.passkeys.add')}
          isLoading={isRunning}
          onPress={() => setIsNaming(true)}
        />
      )}
      {isNaming && <NameSheet onSubmit={addPasskey} onClose={() => setIsNaming(false)} />}
      {secondStepSheet}
    </>
  );
}
