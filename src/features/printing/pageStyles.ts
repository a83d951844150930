import { FONTS, LIGHT_COLORS as COLORS } from '../../theme/tokens';
import { getPrintableSize, PAGE_FORMATS, type PaperSize } from './paper';

/** In points, for the style sheet and for pagination. Row heights are whole CSS pixels, so nothing rounds up. */
export const METRICS = {
  fontSize: 10,
  lineHeight: 12.75,
  /** A table cell's vertical padding and border together. */
  rowSpacing: 5.25,
  /** A table cell's horizontal padding. */
  columnGap: 8,
  headingHeight: 30,
  headerHeight: 44,
  footerHeight: 20,
};

export const FONT_STACKS = {
  display: `"${FONTS.display}", serif`,
  serif: `"${FONTS.serif}", serif`,
  regular: `"${FONTS.regular}", sans-serif`,
  medium: `"${FONTS.medium}", sans-serif`,
};

// The converter does not wait for fonts. With `swap`, a late font gives fallback text, not invisible text.
const FONT_FACES = Object.values(FONTS)
  .map(
    name =>
      `@font-face { font-family: "${name}"; src: local("${name}"), url("${name}.ttf"); font-display: swap }`,
  )
  .join('\n');

/**
 * Uses only block and table layout, which WebKit and Chromium paginate alike. WebKit prints a CSS point
 * larger than Chromium does; the fixed width of `body` makes it shrink the page to the same scale.
 */
export function buildPageStyles(paperSize: PaperSize): string {
  const format = PAGE_FORMATS[paperSize];
  const { width, height } = getPrintableSize(paperSize);
  return `${FONT_FACES}
@page { size: ${format.width}pt ${format.height}pt; margin: ${format.margin}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { width: ${width}pt; color: ${COLORS.text}; overflow-wrap: break-word; font: ${METRICS.fontSize}pt/${METRICS.lineHeight}pt ${FONT_STACKS.regular}; font-variant-numeric: lining-nums; font-variant-ligatures: none }
h1, h2, th, b, strong { font-weight: normal }
b, strong, .strong { font-family: ${FONT_STACKS.medium} }
h2 { padding: 9pt 0 2pt; font-family: ${FONT_STACKS.serif}; font-size: 16pt; line-height: 19pt; page-break-after: avoid }
table { width: 100%; border-spacing: 0; table-layout: fixed }
tr, .keep { page-break-inside: avoid }
th, td { padding: 2.25pt ${METRICS.columnGap}pt 2.25pt 0; border-bottom: 0.75pt solid ${COLORS.border}; text-align: left; vertical-align: top }
th:last-child, td:last-child { padding-right: 0 }
th { border-color: ${COLORS.text}; color: ${COLORS.textMuted}; font-family: ${FONT_STACKS.medium}; font-size: 9.5pt; vertical-align: bottom }
.page { position: relative; min-height: ${height}pt; padding-bottom: ${METRICS.footerHeight}pt }
.page + .page { page-break-before: always }
.page-header { margin-bottom: 4pt; border-bottom: 1.5pt solid ${COLORS.primary}; table-layout: auto }
.page-header td { padding-top: 0; padding-bottom: 7pt; border: 0; vertical-align: bottom }
.page-header h1 { font-family: ${FONT_STACKS.display}; font-size: 23pt; line-height: 30pt }
.page-header .subtitle { padding-bottom: 9pt; color: ${COLORS.textMuted}; font-family: ${FONT_STACKS.serif}; font-size: 16pt; line-height: 19pt; text-align: right; word-break: break-word }
.page-footer { position: absolute; right: 0; bottom: 0; left: 0; color: ${COLORS.textMuted}; font-size: 8pt }
.page-number { position: absolute; right: 0 }
.muted { color: ${COLORS.textMuted} }
.right { text-align: right }
.center { text-align: center }
.total td { border-bottom: 0; font-family: ${FONT_STACKS.medium} }
.blank { display: inline-block; width: 44%; height: 10pt; border-bottom: 0.75pt solid ${COLORS.text} }
.blank:only-child { width: 92% }
.tag { padding: 0 4pt; border: 0.75pt solid; border-radius: 2pt; color: ${COLORS.heading}; font: 9.5pt/9.5pt ${FONT_STACKS.medium}; white-space: nowrap }`;
}
