import type { Meeting } from '../../api/types';
import type { Locale } from '../../i18n';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';
import { html, type Html } from './html';
import { BLANK } from './page';
import { FONT_STACKS } from './pageStyles';
import type { MarkupCell, RowOptions } from './table';

export const SCHEDULE_STYLES = `
.role { color: ${COLORS.textMuted}; font-size: 9.5pt; text-align: right }
.names b { display: inline-block; max-width: 100%; vertical-align: top }
.date { font-family: ${FONT_STACKS.serif}; font-size: 16pt }
.meeting-heading td { padding-top: 12pt; padding-bottom: 0; border: 0; line-height: 16.5pt; vertical-align: top }
.meeting-heading .date { margin-right: 5pt; line-height: 0 }
.meeting-heading .muted { display: inline-block; max-width: 100% }
.meeting-heading.not-held td { padding-bottom: 3pt; border-bottom: 0.75pt solid ${COLORS.border} }
.regular td { padding-top: 1.5pt; padding-bottom: 1.5pt }
.dense td { padding-top: 0.75pt; padding-bottom: 0.75pt }
.band { margin-top: 3pt; border-radius: 2.5pt; color: ${COLORS.onPrimary}; font: 9.5pt/12pt ${FONT_STACKS.medium} }
.band td { padding-top: 1.5pt; padding-bottom: 1.5pt; border: 0 }
.band td:first-child { padding-left: 6pt; letter-spacing: 0.3pt }
.treasures { background: ${COLORS.sectionTreasures} }
.ministry { background: ${COLORS.sectionMinistry} }
.living { background: ${COLORS.sectionLiving} }
.publicTalk { background: ${COLORS.accent} }
.watchtower { background: ${COLORS.success} }
.overview td { padding-top: 0.75pt; padding-bottom: 0.75pt; border: 0 }
.overview.dense td { padding-top: 0; padding-bottom: 0 }
.overview .date { font-size: 14pt; line-height: 0 }
.overview-end { height: 4.5pt; border-bottom: 0.75pt solid ${COLORS.border} }
.overview-start { height: 5.25pt }`;

export const REGULAR_ROW: RowOptions = { className: 'regular', spacing: 3.75 };
export const DENSE_ROW: RowOptions = { className: 'dense', spacing: 2.25 };

/** An open position prints a line to write on. A pair wraps between its names before it wraps inside one. */
export function buildNamesCell(names: string[] = []): MarkupCell {
  const parts = names.map((name, index) => {
    const separator = index < names.length - 1 && ' /';
    return name ? html`<b>${name}${separator}</b> ` : html`${BLANK}${separator} `;
  });
  return { content: html`${parts}`, text: names.map(name => name || '________').join(' /\t') };
}

export function renderDraftTag(meeting: Meeting, { t }: Locale): Html | false {
  return meeting.status === 'draft' && html`<span class="tag">${t('schedules.draft')}</span>`;
}
