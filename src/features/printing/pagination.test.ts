import { getTestCongregation } from '../../testing/renderScreen';
import { html } from './html';
import { createDocumentContext } from './page';
import { type BlockGroup, paginateGroups } from './pagination';

/** A page has room for six of its blocks and a header. */
function buildGroup(name: string, blockCount: number, canSplit = false): BlockGroup {
  const blocks = Array(blockCount).fill({ content: html`${name}`, height: 100 });
  return { header: { content: html`${name.toUpperCase()}`, height: 20 }, blocks, canSplit };
}

function paginate(groups: BlockGroup[]): string[] {
  const context = createDocumentContext(getTestCongregation().tables, '2027-01-11', 'a4');
  return paginateGroups(context, { title: 'Title' }, groups).pages.map(page => html`${page}`.markup);
}

it('moves a group that does not fit to the next page', () => {
  expect(paginate([buildGroup('a', 4), buildGroup('b', 4)])).toEqual(['Aaaaa', 'Bbbbb']);
});

it('splits a group that is longer than a page, and repeats its header', () => {
  expect(paginate([buildGroup('a', 8)])).toEqual(['Aaaaaaa', 'Aaa']);
});

it('fills the page with a group that can split', () => {
  expect(paginate([buildGroup('a', 4), buildGroup('b', 4, true)])).toEqual(['AaaaaBbb', 'Bbb']);
});
