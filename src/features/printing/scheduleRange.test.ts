import { getLocale } from '../../i18n';
import { formatRange, formatRangeForFileName } from './scheduleRange';

it.each([
  ['2027-01-11', '2027-01-17', '11–17 January 2027', '2027-01-11'],
  ['2027-01-01', '2027-01-31', 'January 2027', '2027-01'],
  ['2027-01-01', '2027-02-28', 'January – February 2027', '2027-01_2027-02'],
  ['2026-12-01', '2027-01-31', 'December 2026 – January 2027', '2026-12_2027-01'],
  ['2026-12-28', '2027-01-10', '28 Dec 2026 – 10 Jan 2027', '2026-12-28_2027-01-10'],
])('names the range from %s to %s', (fromDate, toDate, expectedHeading, expectedFileName) => {
  expect(formatRange({ fromDate, toDate }, getLocale('en'))).toBe(expectedHeading);
  expect(formatRangeForFileName({ fromDate, toDate })).toBe(expectedFileName);
});
