import type { Language } from '../../api/types';
import { getLocale } from '../../i18n';
import { buildReportsCsv, listExportedReports } from './reportsCsv';
import { buildReport, buildTables } from '../../testing/reports';

function buildCsv(comment: string, language: Language = 'en'): string {
  const report = buildReport('Żółć', '2026-12', { category: 'regular', studies: 2, hours: 50, comment });
  return buildReportsCsv(buildTables(['Żółć']), [report], getLocale(language));
}

it('writes a byte order mark, a header and one row a report', () => {
  expect(buildCsv('Fine').split('\r\n')).toEqual([
    '\uFEFFLast name,First name,Group,Month,Category,Participated,Bible studies,Hours,Credit hours,Comment,Counted in,Entered by',
    'Żółć,Ana,,2026-12,Regular pioneer,Yes,2,50,,Fine,2026-12,Ana Żółć',
    '',
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1'])('keeps the comment %s as text', comment => {
  expect(buildCsv(comment)).toContain(`,'${comment},`);
});

it.each(['01711234567', '12345678901234567890', '1E5', '1/2'])(
  'keeps the comment %s from conversion to a number or date',
  comment => {
    expect(buildCsv(comment)).toContain(`,'${comment},`);
  },
);

it('quotes a comment with a quotation mark, a delimiter or a line break', () => {
  expect(buildCsv('Said "no",\nthen yes')).toContain(',"Said ""no"",\nthen yes",');
});

it('separates fields with semicolons in German', () => {
  expect(buildCsv('', 'de')).toContain('Nachname;Vorname;');
});

it('exports a late report with the month that counts it', () => {
  const lateReport = buildReport('A', '2026-11', { countedMonth: '2026-12' });
  const tables = buildTables(['A'], [buildReport('A', '2026-10'), lateReport]);

  expect(listExportedReports(tables, ['2026-12'])).toEqual([lateReport]);
});
