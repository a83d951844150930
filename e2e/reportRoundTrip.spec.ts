import { buildReportsCsv, listExportedReports } from '../src/features/reports/reportsCsv';
import type { ServiceReport } from '../src/features/reports/types';
import { getLocale } from '../src/i18n';
import { expect, test } from './support/fixtures';
import { readNextExport } from './support/pdf';
import { chooseCsvFile } from './support/people';
import type { Phone } from './support/Phone';
import { openReports } from './support/reports';

const COMMENTS = ['=1+1; "a", b', '01711234567'];

async function importReports(phone: Phone, csv: string): Promise<void> {
  await phone.press('Import past reports');
  await chooseCsvFile(phone, csv);
  await phone.press('Continue');
  await phone.press(/^Import \d+ reports/);
  await phone.press('Done');
}

async function exportMonth(phone: Phone): Promise<string> {
  await phone.press('Print and export');
  await phone.press('Spreadsheet');
  await phone.press('Share');
  return (await readNextExport(phone)).content;
}

for (const language of ['en', 'de', 'es', 'fr'] as const) {
  test(`an exported CSV in "${language}" imports as the same reports`, async ({ seed, openPhone }) => {
    let reports: ServiceReport[] = [];
    const { logins, tables } = await seed(({ tables: seededTables, elderId }) => {
      reports = listExportedReports(seededTables, ['2026-12'])
        .filter(report => !report.isLate)
        .map((report, index) => ({
          ...report,
          comment: COMMENTS[index % COMMENTS.length],
          enteredById: elderId,
        }));
      Object.assign(seededTables, { serviceReports: {}, pioneerEnrolments: {} });
    });
    const phone = await openReports(await openPhone(logins.admin));

    await importReports(phone, buildReportsCsv(tables, reports, getLocale(language)));

    expect(await exportMonth(phone)).toBe(buildReportsCsv(tables, reports, getLocale('en')));
  });
}
