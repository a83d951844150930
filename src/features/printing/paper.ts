import type { PageFormat } from '../../platform/documents';

export type PaperSize = 'a4' | 'letter';

const MARGIN = 40;

export const PAGE_FORMATS: Record<PaperSize, PageFormat> = {
  a4: { width: 595, height: 842, margin: MARGIN },
  letter: { width: 612, height: 792, margin: MARGIN },
};

/** The regions for which the Unicode CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(region: string): PaperSize {
  return LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
}

/** Returns the size inside the margins, in points, less a tolerance for each web view's rounding. */
export function getPrintableSize(paperSize: PaperSize): { width: number; height: number } {
  const { width, height, margin } = PAGE_FORMATS[paperSize];
  return { width: width - 2 * margin - 1, height: height - 2 * margin - 4 };
}
