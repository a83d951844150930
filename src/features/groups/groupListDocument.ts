import type { Group, Person } from '../../api/types';
import { getFullName, sortByName } from '../../lib/names';
import type { PdfDocument } from '../../platform/documents';
import { html } from '../printing/html';
import { buildPdfDocument, type DocumentContext } from '../printing/page';
import { type BlockGroup, paginateGroups } from '../printing/pagination';
import { buildTable, type Cell } from '../printing/table';
import { getOffice, listGroupMembers } from './membership';

/** The first column is wider, because it holds the offices. */
const COLUMNS = [{ weight: 1.5 }, { weight: 1 }, { weight: 1 }, { weight: 1 }];

function buildGroupTable(context: DocumentContext, group: Group | undefined, members: Person[]): BlockGroup {
  const { t } = context.locale;
  const cells = members.map((member): Cell => {
    const name = getFullName(member);
    const office = getOffice(group, member.id);
    const label = office && t(`groups.${office}`);
    return label
      ? { content: html`<b>${name}</b> <span class="muted">${label}</span>`, text: `${name} ${label}` }
      : name;
  });
  // Names run down each column, as in a directory.
  const rowCount = Math.ceil(cells.length / COLUMNS.length);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    COLUMNS.map((_column, columnIndex) => cells[columnIndex * rowCount + rowIndex] ?? ''),
  );
  const title = `${group?.name ?? t('people.noGroup')} (${members.length})`;
  return { ...buildTable(context, { title, columns: COLUMNS, rows }), canSplit: false };
}

/** Every group with its active members. It is meant for the notice board, so it has no contact details. */
export function buildGroupListDocument(context: DocumentContext): PdfDocument {
  const { tables, locale } = context;
  const people = sortByName(
    Object.values(tables.people).filter(person => person.active),
    locale.compareText,
  );
  const groups = Object.values(tables.groups).sort((first, second) =>
    locale.compareText(first.name, second.name),
  );
  const ungroupedPeople = listGroupMembers(people, undefined);
  const title = locale.t('groups.list.title');
  const groupTables = [
    ...groups.map(group => buildGroupTable(context, group, listGroupMembers(people, group))),
    ...(ungroupedPeople.length > 0 ? [buildGroupTable(context, undefined, ungroupedPeople)] : []),
  ];
  return buildPdfDocument(context, {
    name: title,
    sections: [paginateGroups(context, { title }, groupTables)],
  });
}
