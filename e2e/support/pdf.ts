import { mkdir, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { type Browser, expect } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import type { ExportLogEntry } from '../../dev/preview/exportLog';
import type { PdfDocument } from '../../src/platform/documents';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = 'build/documents';

export interface RenderedPdf {
  fileName: string;
  /** The text of each page, with every run of white space reduced to one space. */
  pageTexts: string[];
  text: string;
  /** The first page's width and height in whole points. */
  pageSize: number[];
  /** The text of each element whose content is wider than its box. */
  overflowingTexts: string[];
  requestedUrls: string[];
}

/** Prints a document with Chromium, and saves it as `build/documents/<fileName>` for viewing. */
export async function renderPdf(
  browser: Browser,
  { fileName, html }: Pick<PdfDocument, 'fileName' | 'html'>,
): Promise<RenderedPdf> {
  const page = await browser.newPage({ viewport: { width: 1200, height: 800 } });
  // As on Android, the fonts' directory is the document's base URL.
  await page.goto(pathToFileURL('assets/fonts/').href);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const overflowingTexts = await page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter(element => element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
      .map(element => element.textContent ?? ''),
  );
  const bytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, bytes);

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageSize = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  const pageTexts = (await extractText(pdf)).text.map(text => text.replace(/\s+/g, ' ').trim());
  return { fileName, pageTexts, text: pageTexts.join(' '), pageSize, overflowingTexts, requestedUrls };
}

/** Waits for the phone to print or share something that has not been read yet. */
export async function readNextExport({ page }: Phone): Promise<ExportLogEntry> {
  await expect.poll(() => page.evaluate(() => window.exportLog.length)).toBeGreaterThan(0);
  return page.evaluate(() => window.exportLog.shift()!);
}

/** Waits for the phone to print or share a PDF, and renders it. */
export async function readExportedPdf(phone: Phone): Promise<RenderedPdf> {
  const { fileName, content } = await readNextExport(phone);
  return renderPdf(phone.page.context().browser()!, { fileName, html: content });
}
