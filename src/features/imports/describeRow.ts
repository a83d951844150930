import { joinDetails } from '../../lib/text';
import { ENUM_VALUES } from '../../api/metadata';
import type { Eligibility, Schemas } from '../../api/types';
import type { Locale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import type { ImportPreview } from './useFileImport';

export type ColumnField = ImportPreview['availableFields'][number];
type ImportRow = Schemas['ImportRow'];

function isEligibility(field: ColumnField): field is Eligibility {
  return (ENUM_VALUES.Eligibility as readonly string[]).includes(field);
}

export function getFieldLabel(field: ColumnField, { t }: Locale): string {
  return isEligibility(field)
    ? t('imports.eligibilityField', { name: t(`people.eligibility.${field}`) })
    : t(`imports.fields.${field}`);
}

export function countRows({ rows }: ImportPreview, status: ImportRow['status']): number {
  return rows.filter(row => row.status === status).length;
}

/** "Last, First" shows how a full name was split. */
export function getRowTitle({ firstName, lastName }: ImportRow, { t }: Locale): string {
  return [lastName, firstName].filter(Boolean).join(', ') || t('imports.noName');
}

export function getRowDetails({ number, groupName, month, category }: ImportRow, locale: Locale): string {
  const { t } = locale;
  return joinDetails([
    t('imports.rowNumber', { number }),
    groupName,
    month && capitalizeText(locale.formatMonth(month)),
    category && t(`reports.category.${category}`),
  ]);
}

export function getSkipReason({ reason, field, value }: ImportRow, locale: Locale): string | undefined {
  return reason
    ? locale.t(`imports.reasons.${reason}`, { value, field: field && getFieldLabel(field, locale) })
    : undefined;
}
