import type { Congregation } from '../../api/types';
import { getLocale, type Locale, type Translate } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { buildFileName } from './fileName';
import { html, Html, type HtmlValue } from './html';
import { buildPageStyles } from './pageStyles';
import { PAGE_FORMATS, type PaperSize } from './paper';

// Android's converter runs JavaScript. Besides escaping, this policy forbids scripts and the network.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src 'self' file:";

export interface DocumentContext {
  tables: Tables;
  congregation: Congregation;
  /** The congregation's language, whatever the language of the app. */
  locale: Locale;
  today: string;
  paperSize: PaperSize;
}

export interface PageHeading {
  title: string;
  /** Follows the congregation's name, such as "January 2027". */
  period?: string;
}

export interface Section {
  /** Repeated on each page. Without it the pages have neither header nor footer. */
  heading?: PageHeading;
  /** One entry a page; see `pagination.ts`. An entry that is too long flows onto an unnumbered page. */
  pages: HtmlValue[];
}

interface DocumentContent {
  /** Follows the congregation's name in the file name, such as "midweek 2027-01". */
  name: string;
  sections: Section[];
  /** The document's own CSS. It is not escaped, so it must contain no user text. */
  styles?: string;
}

/** A line to write a name on. */
export const BLANK = html`<span class="blank"></span>`;

/** A document repeats a few texts hundreds of times, and i18next's lookups would take most of its build time. */
function memoizeTranslations(locale: Locale): Locale {
  const texts = new Map<string, string>();
  const t: Translate = (key, values) => {
    const cacheKey = values ? key + JSON.stringify(values) : key;
    const text = texts.get(cacheKey) ?? locale.t(key, values);
    texts.set(cacheKey, text);
    return text;
  };
  return { ...locale, t };
}

export function createDocumentContext(tables: Tables, today: string, paperSize: PaperSize): DocumentContext {
  const congregation = getCongregation(tables);
  return {
    tables,
    congregation,
    locale: memoizeTranslations(getLocale(congregation.language)),
    today,
    paperSize,
  };
}

export function getSubtitle({ congregation }: DocumentContext, { period }: PageHeading): string {
  return period ? `${congregation.name} · ${period}` : congregation.name;
}

function renderHeader(context: DocumentContext, heading: PageHeading): Html {
  return html`<table class="page-header">
    <tr>
      <td><h1>${heading.title}</h1></td>
      <td class="subtitle">${getSubtitle(context, heading)}</td>
    </tr>
  </table>`;
}

function renderFooter({ locale, today }: DocumentContext, page: number, pageCount: number): Html {
  const printed = locale.t('printing.printedOn', { date: locale.formatDate(today, 'dayMonthYear') });
  const pageNumber = pageCount > 1 && locale.t('printing.pageNumber', { page, pageCount });
  return html`<div class="page-footer">${printed} <span class="page-number">${pageNumber}</span></div>`;
}

/** Lays out a document. The app numbers the pages itself, since WebKit prints no page counters. */
export function buildPdfDocument(context: DocumentContext, content: DocumentContent): PdfDocument {
  const fileName = buildFileName([context.congregation.name, content.name], 'pdf');
  const pages = content.sections.flatMap(({ heading, pages: bodies }) =>
    bodies.map(body => ({ heading, body })),
  );
  const styles = new Html(`<style>${buildPageStyles(context.paperSize)}${content.styles ?? ''}</style>`);
  const renderedPages = pages.map(
    ({ heading, body }, index) =>
      html`<div class="page">
        ${heading ? [renderHeader(context, heading), body, renderFooter(context, index + 1, pages.length)] : body}
      </div>`,
  );
  const { markup } = html`<!doctype html>
    <html lang="${context.locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${fileName.replace(/\.pdf$/, '')}</title>
        ${styles}
      </head>
      <body>
        ${renderedPages}
      </body>
    </html>`;
  return { fileName, html: markup, format: PAGE_FORMATS[context.paperSize] };
}
