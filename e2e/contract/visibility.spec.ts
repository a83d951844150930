import { randomBytes } from 'node:crypto';

import { COLLECTION_NAMES } from '../../src/api/metadata';
import { buildRequest } from '../../src/api/request';
import type { Schemas } from '../../src/api/types';
import { filterForPublisher } from '../../src/features/demo/demoCongregation';
import { getFirstSyncedMonth } from '../../src/features/reports/months';
import { type Collections, rebuildTables, type Tables } from '../../src/sync/tables';
import { expect, NOW, type SeededCongregation, test } from '../support/fixtures';
import { API_URL } from '../support/ports';
import type { Client } from './support/Client';
import { openClients } from './support/congregation';
import { listDifferences } from './support/differences';
import { ROUTES } from './support/routes';

const REQUIRED_QUERIES: Record<string, string> = {
  '/reports': '?before=2027-01',
  '/parts/talks': '?before=2027-12-31',
};

/** Returns the bodies of all GET routes as one text. */
async function fetchAllResponses(token: string): Promise<string> {
  const headers = { Authorization: `Bearer ${token}`, 'X-Dev-Now': NOW };
  const responses = ROUTES.filter(({ method }) => method === 'get').map(async ({ template }) => {
    const response = await fetch(API_URL + template + (REQUIRED_QUERIES[template] ?? ''), { headers });
    expect([200, 204, 401, 403], template).toContain(response.status);
    return response.text();
  });
  return (await Promise.all(responses)).join('\n');
}

/** Lists, by kind of data, texts that occur in a response only if it holds such data. */
function listWithheldTexts({ tables, code, publisherId }: SeededCongregation): Record<string, string[]> {
  const listOthers = <Item extends { personId: string }>(table: Record<string, Item>): Item[] =>
    Object.values(table).filter(({ personId }) => personId !== publisherId);
  const own = tables.profiles[publisherId];
  const profiles = Object.values(tables.profiles);
  const draftIds = Object.keys(tables.meetings).filter(id => tables.meetings[id].status === 'draft');
  const territories = Object.values(tables.territories).filter(
    ({ assigneeId }) => assigneeId !== publisherId,
  );
  return {
    drafts: draftIds.flatMap(id => [id, ...tables.meetings[id].partOrder]),
    eligibility: profiles
      .map(({ eligibility }) => JSON.stringify(eligibility))
      .filter(text => text.includes('"prayer"')),
    awayDates: listOthers(tables.absences).map(({ id }) => id),
    contactDetails: profiles
      .flatMap(({ phone, email }) => [phone, email])
      .filter(text => ![own.phone, own.email, ''].includes(text)),
    codes: [`"${code}"`],
    declines: listOthers(tables.declines).flatMap(({ id, reason }) => [id, reason]),
    reports: listOthers(tables.serviceReports).map(({ id }) => id),
    enrolments: listOthers(tables.pioneerEnrolments).map(({ id }) => id),
    attendance: Object.keys(tables.attendanceCounts),
    territories: territories.map(({ id }) => id),
    territoryEvents: listOthers(tables.territoryEvents).map(({ id }) => id),
  };
}

/** Adds the report months that are too old for a sync, which the demo holds from the start. */
async function fetchTablesWithHistory({ api, snapshot: { tables } }: Client): Promise<Tables> {
  const partitions: Collections[] = COLLECTION_NAMES.map(name => ({ [name]: Object.values(tables[name]) }));
  let before: string | null = getFirstSyncedMonth(NOW.slice(0, 10));
  while (before) {
    const page: Schemas['ReportHistoryPage'] = await api.send(
      buildRequest('get', '/reports', { query: { before } }),
    );
    partitions.push(...Object.values(page.months));
    before = page.nextBefore;
  }
  return rebuildTables(tables, partitions, COLLECTION_NAMES);
}

/** The demo has no server to limit a publisher's schedules to last month and later. */
function dropOldSchedules(tables: Tables): Tables {
  const keepRecent = <Item extends { weekStart: string }>(
    table: Record<string, Item>,
  ): Record<string, Item> =>
    Object.fromEntries(Object.entries(table).filter(([, { weekStart }]) => weekStart >= '2026-12'));
  return {
    ...tables,
    meetings: keepRecent(tables.meetings),
    parts: keepRecent(tables.parts),
    duties: keepRecent(tables.duties),
  };
}

test('no GET route gives a publisher what is withheld from publishers', async ({ seed }) => {
  const congregation = await seed();
  const { admin, publisher } = congregation.logins;
  const deviceToken = randomBytes(32).toString('base64url');
  const { api } = (await openClients(congregation)).publisher;
  await api.send(buildRequest('put', '/notifications/device-token', { body: { token: deviceToken } }));

  const adminText = await fetchAllResponses(admin.token);
  const publisherText = (await fetchAllResponses(publisher.token)) + (await fetchAllResponses(deviceToken));

  for (const [kind, texts] of Object.entries(listWithheldTexts(congregation))) {
    expect
      .soft(
        texts.some(text => adminText.includes(text)),
        `the admin receives ${kind}`,
      )
      .toBe(true);
    expect
      .soft(
        texts.filter(text => publisherText.includes(text)),
        kind,
      )
      .toEqual([]);
  }
});

test("the demo's publisher view equals what the server sends a publisher", async ({ seed }) => {
  const congregation = await seed();
  const { publisher } = await openClients(congregation);

  const demoTables = filterForPublisher(congregation.tables, congregation.publisherId);

  expect(listDifferences(dropOldSchedules(demoTables), await fetchTablesWithHistory(publisher))).toEqual([]);
});
