import { type ReactElement, useCallback, useContext, useState } from 'react';

import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenChromeContext } from '../../components/screenContext';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { getLocalDate, getMonth } from '../../lib/dates';
import { usePlatform } from '../../platform/context';
import { useTable, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { PendingResponse } from '../auth/PendingResponse';
import { useResponse } from '../auth/useResponse';
import { buildDemoAuditPage } from './demoResponses';
import { type AuditEntry, describeAuditEntry } from './describeAuditEntry';

const ACTION_ICONS: Record<AuditEntry['action'], IconName> = {
  role_changed: 'key-outline',
  rights_changed: 'key-outline',
  code_issued: 'qr-code-outline',
  person_deactivated: 'person-remove-outline',
  person_reactivated: 'person-add-outline',
  person_erased: 'trash-outline',
  people_imported: 'document-attach-outline',
  reports_imported: 'document-attach-outline',
  month_locked: 'lock-closed-outline',
  month_unlocked: 'lock-open-outline',
  totp_enrolled: 'shield-checkmark-outline',
  mfa_reset: 'refresh-outline',
  recovery_codes_replaced: 'document-lock-outline',
  passkey_added: 'finger-print',
  passkey_removed: 'finger-print',
  data_exported: 'download-outline',
};

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { action, subject, origin } = describeAuditEntry(entry, useTable('people'), useLocale());
  return <ListRow icon={ACTION_ICONS[entry.action]} overline={origin} title={action} subtitle={subject} />;
}

export function AuditLogScreen(): ReactElement {
  const { t, formatMonth } = useLocale();
  const { timeZone } = usePlatform().getDeviceSettings();
  const { engine, store, isDemo } = useWorkspace();
  const { banners } = useContext(ScreenChromeContext);
  const { isRunning, runAction } = useAsyncAction();
  const loadPage = useCallback(
    async (before?: string) =>
      isDemo
        ? buildDemoAuditPage(store.getState())
        : engine.send(buildRequest('get', '/audit-entries', { query: { before } })),
    [engine, store, isDemo],
  );
  const firstPage = useResponse(loadPage);
  const [olderPages, setOlderPages] = useState<Schemas['AuditPage'][]>([]);
  const pages = firstPage.response ? [firstPage.response, ...olderPages] : [];
  const entries = pages.flatMap(page => page.entries);
  const entriesByMonth = groupBy(entries, entry =>
    getMonth(getLocalDate(Date.parse(entry.createdAt), timeZone)),
  );

  async function loadOlderPage(): Promise<void> {
    setOlderPages([...olderPages, await loadPage(entries[entries.length - 1].id)]);
  }

  async function refreshLog(): Promise<void> {
    setOlderPages([]);
    firstPage.reload();
    await engine.synchronize();
  }

  return (
    <ScreenChromeContext value={{ banners, refresh: refreshLog }}>
      <Screen title={t('admin.audit.title')} hasList>
        <VirtualList
          sections={[...entriesByMonth].map(([month, items]) => ({ label: formatMonth(month), items }))}
          getKey={entry => entry.id}
          renderItem={entry => <AuditRow entry={entry} />}
          emptyState={
            firstPage.response ? (
              <EmptyState
                icon="time"
                title={t('admin.audit.empty')}
                message={t('admin.audit.emptyMessage')}
              />
            ) : (
              <PendingResponse {...firstPage} />
            )
          }
          footer={
            pages[pages.length - 1]?.hasMore && (
              <Button
                variant="text"
                label={t('admin.audit.older')}
                isLoading={isRunning}
                onPress={() => runAction(loadOlderPage)}
              />
            )
          }
        />
      </Screen>
    </ScreenChromeContext>
  );
}
