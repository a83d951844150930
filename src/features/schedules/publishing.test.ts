/** A publication must not reach the server without the earlier edits that the elder saw. */
import { openWorkspace } from '../../store/workspace';
import type { MutationDefinition } from '../../sync/mutation';
import { createMemoryStorage } from '../../testing/fakes/memoryStorage';
import { createApiError, createUnreliableApi, NETWORK_ERROR } from '../../testing/fakes/unreliableApi';
import { getTestCongregation } from '../../testing/renderScreen';
import { DemoServer } from '../demo/DemoServer';
import { createDuties } from '../duties/mutations';
import { buildMissingDuties } from '../duties/templates';
import { MUTATION_REGISTRY } from '../mutationRegistry';
import { buildAddedPart } from './edits';
import { assignPositions, createPart, deletePart, publishMeetings } from './mutations';
import { buildPart } from './templates';
import { CURRENT_WEEK, DRAFT_WEEK, getPart, getTestMeeting } from './testing/meetings';

type Edit = [definition: MutationDefinition<unknown>, payload: unknown];

const { tables, elderId } = getTestCongregation();
const { meeting, parts } = getTestMeeting(DRAFT_WEEK);
const PUBLICATION: Edit = [publishMeetings, { meetingIds: [meeting.id] }];

function buildAssignment(weekStart: string): Edit {
  const partId = getPart(getTestMeeting(weekStart), 'spiritual_gems').id;
  return [assignPositions, { assignments: [{ partId, room: 0, field: 'assigneeId', personId: elderId }] }];
}

/** Queues `edits` offline, then reconnects. The server refuses the first of them. */
async function sendEdits(...edits: Edit[]) {
  const server = new DemoServer(getTestCongregation());
  const { client, faults } = createUnreliableApi(server.createClient(elderId));
  const { engine, store } = await openWorkspace({
    api: client,
    storage: createMemoryStorage(),
    registry: MUTATION_REGISTRY,
    viewerId: elderId,
    isDemo: false,
    onUnauthorized: jest.fn(),
  });
  await engine.synchronize();
  faults.error = NETWORK_ERROR;
  for (const [definition, payload] of edits) {
    await engine.submit(definition, [payload]);
  }
  await engine.synchronize();
  Object.assign(faults, { error: undefined, mutationErrors: [createApiError(409, 'conflict')] });
  await engine.synchronize();
  return {
    engine,
    mutations: store.getState().sync.mutations,
    getStatus: () => server.tables.meetings[meeting.id].status,
  };
}

it.each<[string, Edit]>([
  ['assignment', buildAssignment(DRAFT_WEEK)],
  [
    'new part',
    [
      createPart,
      { meetingId: meeting.id, part: buildAddedPart(meeting, buildPart(meeting, 'new', 'song'), []) },
    ],
  ],
  ['deletion', [deletePart, { id: parts[0].id, meetingId: meeting.id }]],
  ['new duty', [createDuties, { duties: buildMissingDuties(tables, [DRAFT_WEEK]) }]],
])('lists the publication as failed after a refused %s', async (_name, edit) => {
  const { mutations, getStatus } = await sendEdits(edit, PUBLICATION);

  expect(mutations.map(({ error }) => error?.code)).toEqual(['conflict', 'dependency_failed']);
  expect(getStatus()).toBe('draft');
});

it('publishes despite a refused edit to another week', async () => {
  const { getStatus } = await sendEdits(buildAssignment(CURRENT_WEEK), PUBLICATION);

  expect(getStatus()).toBe('published');
});

it('rejects a new publication while a refused edit is listed', async () => {
  const { engine } = await sendEdits(buildAssignment(DRAFT_WEEK));

  await expect(engine.submit(publishMeetings, [{ meetingIds: [meeting.id] }])).rejects.toMatchObject({
    code: 'dependency_failed',
  });
});

it.each(['retry', 'discard'] as const)('publishes on retry after the refused edit’s %s', async action => {
  const { engine, mutations, getStatus } = await sendEdits(buildAssignment(DRAFT_WEEK), PUBLICATION);

  await engine[action](mutations[0].id);
  await engine.retry(mutations[1].id);
  await engine.synchronize();

  expect(getStatus()).toBe('published');
});

it('publishes anew while only the earlier publication is listed', async () => {
  const { engine, mutations, getStatus } = await sendEdits(buildAssignment(DRAFT_WEEK), PUBLICATION);

  await engine.discard(mutations[0].id);
  await engine.submit(publishMeetings, [{ meetingIds: [meeting.id] }]);
  await engine.synchronize();

  expect(getStatus()).toBe('published');
});
