import { act, screen } from '@testing-library/react-native';

import type { MeetingKind, PartType } from '../../api/types';
import { flushUpdates, pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { editPart } from './mutations';
import { DRAFT_WEEK, getPart, getTestMeeting, listTypes, readMeeting } from './testing/meetings';
import { answerTalkRequests } from './testing/talkApi';

async function openPart(
  type: PartType,
  kind: MeetingKind = 'midweek',
  options?: Parameters<typeof renderScreen>[2],
) {
  const { id: partId, meetingId } = getPart(getTestMeeting(DRAFT_WEEK, kind), type);
  const result = await renderScreen('PartForm', { meetingId, partId }, options);
  return { ...result, partId, readPart: () => result.server.tables.parts[partId] };
}

it('saves the title and the chosen person', async () => {
  const { readPart } = await openPart('bible_reading');

  await typeInto('Title', ' Isaiah 41:1–10 ');
  await pressButton(/Choose a student/);
  await pressButton(/Suggested/);
  await pressButton('Done');

  expect(readPart()).toMatchObject({ title: 'Isaiah 41:1–10', assigneeId: expect.any(String) });
});

it('shows the allowed range beside 140 minutes', async () => {
  await openPart('following_up');

  await typeInto('Minutes', '140');
  await pressButton('Done');

  expect(screen.getByText('Enter a number from 1 to 120.')).toBeOnTheScreen();
});

it('keeps what another elder changed while the form was open', async () => {
  const { workspace, partId, readPart } = await openPart('following_up');
  const edit = { changes: { minutes: 6 }, positions: [] };
  await act(() => workspace.engine.submit(editPart, [{ id: partId, edit }]));

  await typeInto('Title', 'Informal witnessing');
  await pressButton('Done');

  expect(readPart()).toMatchObject({ title: 'Informal witnessing', minutes: 6 });
});

it('adds a part at the end of its section', async () => {
  const { server } = await renderScreen('PartForm', { meetingId: getTestMeeting(DRAFT_WEEK).meeting.id });

  await pressButton(/^Type/);
  await pressControl('radio', 'Student talk');
  await pressButton('Done');

  expect(listTypes(readMeeting(server.tables, DRAFT_WEEK)).slice(7, 10)).toEqual([
    'making_disciples',
    'student_talk',
    'song',
  ]);
});

it('restores a deleted part on Undo', async () => {
  const { server } = await openPart('following_up');

  await pressButton('Delete part');
  await pressButton('Undo');

  expect(readMeeting(server.tables, DRAFT_WEEK)).toEqual(getTestMeeting(DRAFT_WEEK));
});

it('shows when an outline was last given', async () => {
  await openPart('public_talk', 'weekend');

  await typeInto('Outline number', '62');

  expect(screen.getByText('Last given here on 17 Jan 2027')).toBeOnTheScreen();
});

it('asks the server about an outline that the synced years lack', async () => {
  const part = { ...getPart(getTestMeeting(DRAFT_WEEK, 'weekend'), 'public_talk'), outlineNumber: 190 };
  const page = { talks: [{ date: '2023-03-05', part }], hasMore: false };
  await openPart('public_talk', 'weekend', { wrapApi: answerTalkRequests(page) });

  await typeInto('Outline number', '190');
  await flushUpdates();

  expect(screen.getByText('Last given here on 5 Mar 2023')).toBeOnTheScreen();
});

it('fills in an earlier visitor from a suggestion', async () => {
  const { readPart } = await openPart('public_talk', 'weekend');

  await typeInto('Visiting speaker', 'mwa');
  await pressControl('radio', 'Joseph Mwangi · Eastfield');
  await pressButton('Done');

  expect(readPart()).toMatchObject({ speakerExternal: 'Joseph Mwangi', externalCongregation: 'Eastfield' });
});

it('refuses a publisher', async () => {
  await openPart('following_up', 'midweek', { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
