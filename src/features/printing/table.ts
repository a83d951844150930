import { sumBy } from '../../lib/collections';
import { html, type Html } from './html';
import type { DocumentContext } from './page';
import { METRICS } from './pageStyles';
import type { Block, BlockGroup } from './pagination';
import { getPrintableSize } from './paper';
import { countLines } from './textMetrics';

export interface Column {
  label?: string;
  /** Its share of the width, relative to the other columns. */
  weight: number;
  /** `strong`, `muted`, `right` or `center`, or several of them. */
  className?: string;
}

/** Markup comes with its plain `text`, from which its height is estimated. See `countLines`. */
export interface MarkupCell {
  content: Html;
  text: string;
}

export type Cell = string | number | MarkupCell;

export interface RowOptions {
  className?: string;
  fontSize?: number;
  lineHeight?: number;
  /** The vertical padding and border of the row's cells together. */
  spacing?: number;
}

type BuildRow = (cells: Cell[], options?: RowOptions) => Block;

function getCellText(cell: Cell): string {
  return typeof cell === 'object' ? cell.text : String(cell);
}

/** Returns a function that builds rows. Each row is a table of its own, so that pages can break between any two. */
export function createRowBuilder(
  context: DocumentContext,
  columns: Column[],
  tag: 'td' | 'th' = 'td',
): BuildRow {
  const totalWeight = sumBy(columns, column => column.weight);
  const widths = columns.map(
    column => (getPrintableSize(context.paperSize).width * column.weight) / totalWeight,
  );

  return (cells, options = {}) => {
    const {
      fontSize = METRICS.fontSize,
      lineHeight = METRICS.lineHeight,
      spacing = METRICS.rowSpacing,
    } = options;
    // The last cell spans the columns that have none.
    const cellWidths = cells.map((_cell, index) =>
      index === cells.length - 1 ? sumBy(widths.slice(index), width => width) : widths[index],
    );
    const lineCounts = cells.map((cell, index) =>
      countLines(getCellText(cell), cellWidths[index] - METRICS.columnGap, fontSize),
    );
    const renderedCells = cells.map(
      (cell, index) =>
        html`<${tag} class="${columns[index].className}" style="width: ${cellWidths[index].toFixed(1)}pt">${typeof cell === 'object' ? cell.content : cell}</${tag}>`,
    );
    return {
      content: html`<table class="${options.className}">
        <tr>
          ${renderedCells}
        </tr>
      </table>`,
      height: Math.max(...lineCounts) * lineHeight + spacing,
    };
  };
}

function buildTitleBlock(context: DocumentContext, title: string): Block {
  const lineCount = countLines(title, getPrintableSize(context.paperSize).width, 16);
  return { content: html`<h2>${title}</h2>`, height: METRICS.headingHeight * lineCount };
}

export function joinBlocks(blocks: Block[]): Block {
  return {
    content: html`${blocks.map(block => block.content)}`,
    height: sumBy(blocks, block => block.height),
  };
}

interface TableContent {
  title?: string;
  columns: Column[];
  rows: Cell[][];
  totalRow?: Cell[];
}

/** Builds a table for `paginateGroups`, which repeats its title and column labels on each page. */
export function buildTable(
  context: DocumentContext,
  { title, columns, rows, totalRow }: TableContent,
): BlockGroup {
  const buildRow = createRowBuilder(context, columns);
  const labels = columns.map(column => column.label ?? '');
  return {
    header: joinBlocks([
      ...(title ? [buildTitleBlock(context, title)] : []),
      ...(labels.some(Boolean) ? [createRowBuilder(context, columns, 'th')(labels)] : []),
    ]),
    blocks: [
      ...rows.map(row => buildRow(row)),
      ...(totalRow ? [buildRow(totalRow, { className: 'total' })] : []),
    ],
    canSplit: true,
  };
}
