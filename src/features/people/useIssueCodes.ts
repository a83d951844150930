import { useState } from 'react';

import { buildRequest } from '../../api/request';
import { useConfirm } from '../../components/confirm';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import type { Member } from './selectors';

interface CodeIssuer {
  /** The new codes by person id. They exist only in this state, never in the cache. */
  codes: Record<string, string> | undefined;
  isIssuing: boolean;
  /** Asks first if any of `members` already has a code. */
  issueCodes: (members: Member[]) => Promise<void>;
  clearCodes: () => void;
}

export function useIssueCodes(): CodeIssuer {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { isRunning, runAction } = useAsyncAction();
  const [codes, setCodes] = useState<Record<string, string>>();

  async function issueCodes(members: Member[]): Promise<void> {
    const count = members.filter(member => member.hasCode).length;
    const question = {
      title: t('people.code.replaceTitle', { count }),
      message: t('people.code.replaceMessage', { count }),
      confirmLabel: t('people.code.replaceConfirm', { count }),
    };
    if (count === 0 || (await confirm(question))) {
      const request = buildRequest('post', '/personal-codes', {
        body: { personIds: members.map(member => member.id) },
      });
      await runAction(async () => setCodes((await engine.send(request)).codesByPersonId));
    }
  }

  return { codes, isIssuing: isRunning, issueCodes, clearCodes: () => setCodes(undefined) };
}
