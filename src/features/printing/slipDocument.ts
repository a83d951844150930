import { capitalizeText } from '../../i18n/format';
import { joinDetails } from '../../lib/text';
import type { PdfDocument } from '../../platform/documents';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';
import { getPersonName } from '../people/selectors';
import { getAgendaItemTitle, getRoomName } from '../schedules/agenda';
import { PART_TYPES } from '../schedules/partTypes';
import { html, type Html, type HtmlValue } from './html';
import { BLANK, buildPdfDocument, type DocumentContext } from './page';
import { FONT_STACKS } from './pageStyles';
import { getPrintableSize } from './paper';
import { renderDraftTag } from './scheduleCells';
import { type DateRange, formatRangeForFileName } from './scheduleRange';
import type { Slip } from './slips';

const SLIPS_PER_PAGE = 4;
/** A value longer than this is set in smaller type, so that it cannot push a slip off its quarter. */
const LONG_VALUE_LENGTH = 60;

const FIELD_STYLES = `
.field { padding: 0.45em 0; border-bottom: 0.75pt solid ${COLORS.border}; line-height: 1.25 }
.field-label { color: ${COLORS.textMuted}; font-size: 0.8em }
.long { font-size: 0.8em }`;

const SINGLE_STYLES = `${FIELD_STYLES}
.field { padding: 0.7em 0; font-size: 22pt }
.tag { font-size: 0.7em }`;

function buildSheetStyles({ paperSize }: DocumentContext): string {
  const cutLine = `0.75pt dashed ${COLORS.textMuted}`;
  return `${FIELD_STYLES}
.page { padding-bottom: 0 }
.slips td { height: ${getPrintableSize(paperSize).height / 2 - 3}pt; padding: 0 26pt 0 0; border: 0; font-size: 12pt }
.slips td + td { padding: 0 0 0 26pt; border-left: ${cutLine} }
.slips tr + tr td { padding-top: 26pt; border-top: ${cutLine} }
.slip-header { padding-bottom: 5pt; border-bottom: 1.5pt solid ${COLORS.primary} }
.slip-header h1 { font: 17pt/22pt ${FONT_STACKS.display}; font-variant-numeric: lining-nums }
.slip-header p { color: ${COLORS.textMuted}; font: 12pt/14pt ${FONT_STACKS.serif} }`;
}

function renderField(label: string, value: string, suffix?: HtmlValue): Html {
  const className = value.length > LONG_VALUE_LENGTH ? 'strong long' : 'strong';
  return html`<div class="field">
    <div class="field-label">${label}</div>
    <div class="${className}">${value || BLANK} ${suffix}</div>
  </div>`;
}

function renderFields({ tables, locale }: DocumentContext, slip: Slip): HtmlValue {
  const { t } = locale;
  const { meeting, item, room, studentId, assistantId } = slip;
  const date = capitalizeText(locale.formatDate(meeting.date, 'full'));
  const duration = t('common.minutes', { minutes: item.part.minutes });
  // A typed title replaces the type's name, which the student also needs.
  const title = joinDetails([
    getAgendaItemTitle(item, t),
    item.part.title && t(`schedules.partTypes.${item.part.type}`),
  ]);
  return [
    renderField(t('printing.slip.name'), getPersonName(tables.people, studentId, locale)),
    PART_TYPES[item.part.type].assistant &&
      renderField(t('schedules.roles.assistant'), getPersonName(tables.people, assistantId, locale)),
    renderField(
      t('printing.slip.date'),
      joinDetails([date, item.startTime]),
      renderDraftTag(meeting, locale),
    ),
    renderField(t('printing.slip.part'), `${title} (${duration})`),
    renderField(t('printing.slip.room'), getRoomName(room, locale.t)),
  ];
}

function renderSheet(context: DocumentContext, slips: Slip[]): Html {
  const header = html`<div class="slip-header">
    <h1>${context.locale.t('printing.slip.title')}</h1>
    <p>${context.congregation.name}</p>
  </div>`;
  const renderCell = (slip: Slip | undefined): Html =>
    html`<td>${slip && [header, renderFields(context, slip)]}</td>`;
  const rows = [0, 2].map(
    index =>
      html`<tr>
        ${renderCell(slips[index])}${renderCell(slips[index + 1])}
      </tr>`,
  );
  return html`<table class="slips">
    ${rows}
  </table>`;
}

/** Four slips a page, with cut lines. */
export function buildSlipsDocument(context: DocumentContext, slips: Slip[], range: DateRange): PdfDocument {
  const pages = Array.from({ length: Math.ceil(slips.length / SLIPS_PER_PAGE) }, (_, index) =>
    renderSheet(context, slips.slice(index * SLIPS_PER_PAGE, (index + 1) * SLIPS_PER_PAGE)),
  );
  return buildPdfDocument(context, {
    name: `${context.locale.t('printing.fileNames.slips')} ${formatRangeForFileName(range)}`,
    sections: [{ pages }],
    styles: buildSheetStyles(context),
  });
}

/** One slip in type that is large enough to read on a phone without zooming. */
export function buildSingleSlipDocument(context: DocumentContext, slip: Slip): PdfDocument {
  const { tables, locale } = context;
  return buildPdfDocument(context, {
    name: `${slip.meeting.date} ${getPersonName(tables.people, slip.studentId, locale)}`,
    sections: [{ heading: { title: locale.t('printing.slip.title') }, pages: [renderFields(context, slip)] }],
    styles: SINGLE_STYLES,
  });
}
