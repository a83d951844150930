import { buildRequest } from '../../api/request';
import { getLocalDate } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import { getCongregation } from '../../store/selectors';
import type { MutationDefinition } from '../../sync/mutation';
import { findLock } from './months';
import type { MonthTotals } from './types';

// These mutations are sent with `submitOnline` and never queued. Their reducers serve the demo.

export const lockMonth: MutationDefinition<{ month: string; totals: MonthTotals }> = {
  type: 'reports/lockMonth',
  buildRequest: ({ month, totals }) =>
    buildRequest('put', '/report-months/{month}/lock', { path: { month }, body: totals }),
  apply(tables, { month, totals }, { viewerId, createdAt }) {
    const id = deriveId(getCongregation(tables).id, `lock:${month}`);
    tables.monthLocks[id] = { id, month, lockedAt: createdAt, lockedById: viewerId };
    tables.lockedTotals[id] = { id, ...totals };
  },
  getRecordIds: () => [],
  describe: ({ month }, { t, formatMonth }) => t('reports.lock.action', { month: formatMonth(month) }),
};

export const unlockMonth: MutationDefinition<{ month: string }> = {
  type: 'reports/unlockMonth',
  buildRequest: ({ month }) => buildRequest('delete', '/report-months/{month}/lock', { path: { month } }),
  apply(tables, { month }) {
    const lock = findLock(tables, month);
    if (lock) {
      delete tables.lockedTotals[lock.id];
      delete tables.monthLocks[lock.id];
    }
  },
  getRecordIds: () => [],
  describe: (_payload, { t }) => t('reports.lock.unlock'),
};

export const remindMissingPeople: MutationDefinition<{ month: string }> = {
  type: 'reports/remindMissingPeople',
  buildRequest: ({ month }) => buildRequest('post', '/report-months/{month}/reminders', { path: { month } }),
  apply(tables, _payload, { createdAt }) {
    const { id, timeZone } = getCongregation(tables);
    tables.reportReminders[id] = { id, sentOn: getLocalDate(Date.parse(createdAt), timeZone) };
  },
  getRecordIds: () => [],
  describe: (_payload, { t }) => t('reports.remind.sent'),
};
