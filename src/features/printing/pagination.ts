import { sumBy } from '../../lib/collections';
import type { Html } from './html';
import { type DocumentContext, getSubtitle, type PageHeading, type Section } from './page';
import { METRICS } from './pageStyles';
import { getPrintableSize } from './paper';
import { countLines, estimateTextWidth } from './textMetrics';

/** Content that is never split, such as a table row. */
export interface Block {
  content: Html;
  /** An upper estimate, in points. */
  height: number;
}

/** Blocks that stay on one page if a page can hold them, such as the rows of a meeting. */
export interface BlockGroup {
  blocks: Block[];
  /** Precedes the blocks, on every page that they reach. */
  header?: Block;
  /** Fills the current page before it continues on the next, as a long table does. */
  canSplit?: boolean;
}

function getBodyHeight(context: DocumentContext, heading: PageHeading): number {
  const { width, height } = getPrintableSize(context.paperSize);
  const subtitle = getSubtitle(context, heading);
  const titleWidth = estimateTextWidth(heading.title, 23);
  // The header's two cells share the width in proportion to their texts. EB Garamond is a narrow face.
  const lineCount = Math.ceil((titleWidth + estimateTextWidth(subtitle, 14)) / width);
  const wrappedHeight =
    lineCount > 1 ? Math.max(lineCount * 30, countLines(subtitle, width / 2, 14) * 19) - 19 : 0;
  return height - METRICS.headerHeight - wrappedHeight - METRICS.footerHeight;
}

/** Distributes `groups` over as few pages as their estimated heights allow. */
export function paginateGroups(
  context: DocumentContext,
  heading: PageHeading,
  groups: BlockGroup[],
): Section {
  const bodyHeight = getBodyHeight(context, heading);
  const pages: Html[][] = [[]];
  let usedHeight = 0;

  function addBlock(block: Block | undefined): void {
    if (block) {
      pages[pages.length - 1].push(block.content);
      usedHeight += block.height;
    }
  }

  /** Returns whether it started a page. */
  function reserveHeight(height: number): boolean {
    const needsPage = usedHeight > 0 && usedHeight + height > bodyHeight;
    if (needsPage) {
      pages.push([]);
      usedHeight = 0;
    }
    return needsPage;
  }

  for (const { header, blocks, canSplit } of groups) {
    const unsplitBlocks = canSplit ? blocks.slice(0, 2) : blocks;
    reserveHeight((header?.height ?? 0) + sumBy(unsplitBlocks, block => block.height));
    addBlock(header);
    blocks.forEach((block, index) => {
      if (index > 0 && reserveHeight(block.height)) {
        addBlock(header);
      }
      addBlock(block);
    });
  }
  return { heading, pages };
}
