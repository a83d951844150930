import { buildRequest } from '../../api/request';
import type { Locale } from '../../i18n';
import { deriveId } from '../../lib/ids';
import type { MutationDefinition } from '../../sync/mutation';
import { findRecord, type Tables } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { describeInput } from './describeReport';
import { getCountedMonth } from './months';
import { getReportCategory } from './pioneers';
import type { ReportInput } from './types';

export interface ReportPayload {
  id: string;
  values: ReportInput;
}

export function buildReportPayload(values: ReportInput, existingId: string | undefined): ReportPayload {
  return { id: existingId ?? deriveId(values.personId, values.month), values };
}

function describeEntry(values: ReportInput, locale: Locale, tables: Tables): string {
  return locale.t('reports.edits.report', {
    name: getPersonName(tables.people, values.personId, locale),
    month: locale.formatMonth(values.month),
    details: describeInput(values, locale),
  });
}

function defineReportMutation(
  type: string,
  path: '/reports' | '/late-reports',
): MutationDefinition<ReportPayload> {
  const isLate = path === '/late-reports';
  return {
    type,
    buildRequest: ({ values }) => buildRequest('post', path, { body: values }),
    apply(tables, { id, values }, { viewerId, createdAt }) {
      const existing = findRecord(tables.serviceReports, id);
      tables.serviceReports[id] = {
        id,
        ...values,
        category: getReportCategory(tables, values.personId, values.month),
        countedMonth:
          existing?.countedMonth ?? (isLate ? getCountedMonth(tables, values.month) : values.month),
        isLate: existing?.isLate ?? isLate,
        submittedAt: createdAt,
        enteredById: viewerId,
      };
    },
    getRecordIds: ({ id }) => [id],
    describe: ({ values }, locale, tables) => describeEntry(values, locale, tables),
    describeCurrent({ id }, locale, tables) {
      const report = findRecord(tables.serviceReports, id);
      return report && describeEntry(report, locale, tables);
    },
  };
}

export const submitReport = defineReportMutation('reports/submitReport', '/reports');
export const fileLateReport = defineReportMutation('reports/fileLateReport', '/late-reports');
