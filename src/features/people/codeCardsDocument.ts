import { joinDetails } from '../../lib/text';
import { create as createQrCode } from 'qrcode';

import type { Person } from '../../api/types';
import { getFullName } from '../../lib/names';
import type { PdfDocument } from '../../platform/documents';
import { findRecord } from '../../sync/tables';
import { LIGHT_COLORS } from '../../theme/tokens';
import { html, type Html } from '../printing/html';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { FONT_STACKS } from '../printing/pageStyles';
import { buildSignInLink, formatPersonalCode } from './signInLink';

export const CARDS_PER_PAGE = 8;
const LONG_NAME_LENGTH = 36;

// Four rows of 172 pt fit on both A4 and Letter.
const STYLES = `
.card { float: left; width: 50%; height: 172pt; padding: 11pt 12pt; border: 0.5pt dashed ${LIGHT_COLORS.textMuted}; overflow: hidden }
.card .name { color: ${LIGHT_COLORS.heading}; font: 15pt/17pt ${FONT_STACKS.serif} }
.card .long { font-size: 9pt; line-height: 10pt }
.card .origin { margin-bottom: 6pt; overflow: hidden; font-size: 8pt; white-space: nowrap; text-overflow: ellipsis }
.card svg { float: right; width: 78pt; height: 78pt; margin: 4pt 2pt 8pt }
.card .label { font-size: 8pt }
.card .code { margin-bottom: 6pt; font: 17pt/21pt ${FONT_STACKS.medium}; letter-spacing: 0.5pt }
.card .hint { clear: both; padding-top: 3pt; font-size: 7.5pt; line-height: 9.5pt }
.cards::after { display: block; clear: both; content: "" }`;

interface CodeCard {
  person: Person;
  personalCode: string;
}

/** Draws each horizontal run of dark modules as one stroke, which keeps a long document small. */
function renderQrCode(text: string): Html {
  const { size, data } = createQrCode(text).modules;
  const strokes = Array.from({ length: size }, (_, y) =>
    [
      ...data
        .subarray(y * size, (y + 1) * size)
        .join('')
        .matchAll(/1+/g),
    ].map(run => `M${run.index} ${y + 0.5}h${run[0].length}`),
  );
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <path stroke="black" d="${strokes.flat().join('')}" />
  </svg>`;
}

function renderCard(
  { congregation, tables, locale: { t } }: DocumentContext,
  { person, personalCode }: CodeCard,
): Html {
  const name = getFullName(person);
  const congregationCode = congregation.code ?? '';
  const origin = joinDetails([congregation.name, findRecord(tables.groups, person.groupId)?.name]);
  return html`<div class="card">
    <div class="name ${name.length > LONG_NAME_LENGTH && 'long'}">${name}</div>
    <div class="origin muted">${origin}</div>
    ${renderQrCode(buildSignInLink(congregationCode, personalCode))}
    <div class="label muted">${t('people.code.congregation')}</div>
    <div class="code">${congregationCode}</div>
    <div class="label muted">${t('people.code.personal')}</div>
    <div class="code">${formatPersonalCode(personalCode)}</div>
    <div class="hint muted">${t('people.cards.instructions')}</div>
  </div>`;
}

/** Cut-out cards, in the order of `cards`. */
export function buildCodeCardsDocument(context: DocumentContext, cards: CodeCard[]): PdfDocument {
  const pages = Array.from({ length: Math.ceil(cards.length / CARDS_PER_PAGE) }, (_, pageIndex) => {
    const pageCards = cards.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + 1) * CARDS_PER_PAGE);
    return html`<div class="cards">${pageCards.map(card => renderCard(context, card))}</div>`;
  });
  return buildPdfDocument(context, {
    name: `${context.locale.t('people.cards.title')} ${context.today}`,
    sections: [{ pages }],
    styles: STYLES,
  });
}
