import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useConfirm } from '../../components/confirm';
import { useLocale } from '../../i18n';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import type { Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { findLock } from './months';
import { unlockMonth } from './mutations';

/** Says who locked `month`, and offers to unlock it. Renders nothing for an unlocked month. */
export function LockBanner({ tables, month }: { tables: Tables; month: string }): ReactElement | undefined {
  const locale = useLocale();
  const { t } = locale;
  const { engine } = useWorkspace();
  const confirm = useConfirm();
  const { runAction } = useAsyncAction();
  const lock = findLock(tables, month);

  async function confirmUnlock(): Promise<void> {
    const question = {
      title: t('reports.lock.unlockQuestion', { month: locale.formatMonth(month, 'month') }),
      message: t('reports.lock.unlockExplanation'),
      confirmLabel: t('reports.lock.unlockConfirm'),
    };
    if (await confirm(question)) {
      await runAction(() => engine.submitOnline(unlockMonth, { month }));
    }
  }

  return (
    lock && (
      <Banner
        icon="lock-closed"
        color="success"
        message={t('reports.lock.lockedBy', {
          name: getPersonName(tables.people, lock.lockedById, locale),
          time: locale.formatTimestamp(lock.lockedAt),
        })}
        action={{ label: t('reports.lock.unlock'), onPress: confirmUnlock }}
      />
    )
  );
}
