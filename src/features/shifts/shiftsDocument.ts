import type { ShiftSlot } from '../../api/types';
import { capitalizeText } from '../../i18n/format';
import { getMonth } from '../../lib/dates';
import type { PdfDocument } from '../../platform/documents';
import { getPersonName } from '../people/selectors';
import { html } from '../printing/html';
import { BLANK, buildPdfDocument, type DocumentContext } from '../printing/page';
import { paginateGroups } from '../printing/pagination';
import { buildTable, type Cell } from '../printing/table';
import { listShifts } from './selectors';
import { countFreeSpots, type Shift } from './shiftRules';
import { formatSlotTimes } from './shiftText';

/** A shift gets a line to write on for each free spot, up to this many. */
const MAX_BLANK_COUNT = 4;

const STYLES = '.blank, .blank:only-child { width: 58pt; margin-right: 3pt }';

interface ShiftSelection {
  month: string;
  kinds: readonly ShiftSlot['kind'][];
}

export function filterShifts(shifts: Shift[], { month, kinds }: ShiftSelection): Shift[] {
  return shifts.filter(({ slot }) => getMonth(slot.date) === month && kinds.includes(slot.kind));
}

function buildPeopleCell({ tables, locale, today }: DocumentContext, shift: Shift): Cell {
  const { slot, signups } = shift;
  const conductorName = getPersonName(tables.people, slot.conductorId, locale);
  const conductor = conductorName && locale.t('shifts.ledBy', { name: conductorName });
  const names = signups.map(({ personId }) => getPersonName(tables.people, personId, locale)).join(', ');
  const hasBlanks = slot.kind === 'public_witnessing' && slot.date >= today;
  const blankCount = hasBlanks ? Math.min(countFreeSpots(shift), MAX_BLANK_COUNT) : 0;
  const signupText = `${names} ${'_____________ '.repeat(blankCount)}`.trim();
  return {
    content: html`${conductor && html`<div class="strong">${conductor}</div>`}${names}
    ${Array(blankCount).fill(html`${BLANK} `)}`,
    text: [conductor, signupText].filter(Boolean).join('\n'),
  };
}

/** A month of shifts, with a table for each kind. */
export function buildShiftsDocument(context: DocumentContext, selection: ShiftSelection): PdfDocument {
  const { tables, locale } = context;
  const { t } = locale;
  const shifts = filterShifts(listShifts(tables.shiftSlots, tables.shiftSignups), selection);
  const columns = [
    { label: t('shifts.fields.date'), weight: 72, className: 'strong' },
    { label: t('shifts.time'), weight: 72 },
    { label: t('shifts.fields.location'), weight: 130 },
    { label: t('shifts.people'), weight: 240 },
  ];
  const groups = selection.kinds.flatMap(kind => {
    const rows = shifts
      .filter(({ slot }) => slot.kind === kind)
      .map(shift => [
        capitalizeText(locale.formatDate(shift.slot.date, 'weekdayDayMonthShort')),
        formatSlotTimes(shift.slot),
        shift.slot.location,
        buildPeopleCell(context, shift),
      ]);
    return rows.length > 0
      ? [buildTable(context, { title: t(`shifts.sections.${kind}`), columns, rows })]
      : [];
  });
  const heading = { title: t('shifts.title'), period: capitalizeText(locale.formatMonth(selection.month)) };
  return buildPdfDocument(context, {
    name: `${t('shifts.fileName')} ${selection.month}`,
    sections: [paginateGroups(context, heading, groups)],
    styles: STYLES,
  });
}
