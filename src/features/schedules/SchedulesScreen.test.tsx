import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import {
  CURRENT_WEEK,
  DRAFT_WEEK,
  getPart,
  listTypes,
  readMeeting,
  UNPLANNED_WEEK,
} from './testing/meetings';

describe('reading', () => {
  it('names the viewer’s own part "You"', async () => {
    await renderScreen('Schedules', undefined, { viewer: 'publisher' });

    expect(screen.getByText(/^You · with /)).toBeOnTheScreen();
  });

  it('gives a publisher no editing control', async () => {
    await renderScreen('Schedules', undefined, { viewer: 'publisher' });

    expect(screen.queryByRole('button', { name: /Bible Reading|Add part|More actions/ })).toBeNull();
  });

  it('tells a publisher that a draft week is not published', async () => {
    await renderScreen('Schedules', { weekStart: DRAFT_WEEK }, { viewer: 'publisher' });

    expect(screen.getByText('Not published yet')).toBeOnTheScreen();
  });

  it('opens the week of 28 December on 1 January 2027', async () => {
    jest.setSystemTime(Date.parse('2027-01-01T12:00:00Z'));

    await renderScreen('Schedules');

    expect(screen.getByRole('heading', { name: '28 Dec – 3 Jan' })).toBeOnTheScreen();
  });

  it('returns to the current week', async () => {
    await renderScreen('Schedules', { weekStart: DRAFT_WEEK });

    await pressButton('Today');

    expect(screen.getByRole('heading', { name: '11–17 January' })).toBeOnTheScreen();
  });

  it('shows the visiting speaker on the weekend tab', async () => {
    await renderScreen('Schedules', undefined, { viewer: 'publisher' });

    await pressControl('tab', 'Weekend');

    expect(screen.getByText('Henri Dubois')).toBeOnTheScreen();
  });

  it('shows a cancelled meeting’s date and reason', async () => {
    await renderScreen('Schedules', undefined, {
      viewer: 'publisher',
      arrange: tables =>
        Object.assign(readMeeting(tables, CURRENT_WEEK).meeting, {
          type: 'cancelled',
          noMeetingReason: 'Memorial',
        }),
    });

    expect(screen.getByText('Thursday 14 January · Memorial')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('starts a draft from the template', async () => {
    await renderScreen('Schedules', { weekStart: UNPLANNED_WEEK });

    await pressButton('Start from the template');

    expect(screen.getByText('Draft · 15 open')).toBeOnTheScreen();
  });

  it('offers no draft for a week before the synced years', async () => {
    await renderScreen('Schedules', { weekStart: '2025-08-25' });

    expect(screen.queryByRole('button', { name: 'Start from the template' })).toBeNull();
  });

  it('copies another week without its people', async () => {
    const { server } = await renderScreen('Schedules', { weekStart: UNPLANNED_WEEK });

    await pressButton('Copy another week');
    await pressButton(/^Thursday 11 February/);

    const copy = readMeeting(server.tables, UNPLANNED_WEEK);
    expect(listTypes(copy)).toEqual(listTypes(readMeeting(server.tables, DRAFT_WEEK)));
    expect(copy.parts.filter(part => part.assigneeId)).toEqual([]);
  });

  it('fills an open position from the picker', async () => {
    await renderScreen('Schedules', { weekStart: DRAFT_WEEK });

    await pressButton('Assign someone: 3. Bible Reading');
    await pressButton(/Suggested/);

    expect(screen.getByText('Draft · 1 open')).toBeOnTheScreen();
  });

  it('publishes a draft with open assignments once that is confirmed', async () => {
    const { server } = await renderScreen('Schedules', { weekStart: DRAFT_WEEK });

    await pressButton('Save and publish');
    await pressButton('Publish anyway');

    expect(readMeeting(server.tables, DRAFT_WEEK).meeting.status).toBe('published');
  });

  it('returns a published meeting to draft', async () => {
    await renderScreen('Schedules');

    await pressButton('More actions');
    await pressButton('Return to draft');
    await pressButton('Return to draft');

    expect(screen.getByRole('button', { name: 'Save and publish' })).toBeOnTheScreen();
  });

  it('warns when the parts take more than 105 minutes', async () => {
    await renderScreen('Schedules', undefined, {
      arrange: tables => (getPart(readMeeting(tables, CURRENT_WEEK), 'bible_study').minutes = 32),
    });

    expect(screen.getByText('The parts take 106 minutes, 1 more than the usual 105.')).toBeOnTheScreen();
  });

  it('marks both parts of a double-booked person', async () => {
    await renderScreen('Schedules', undefined, {
      arrange: (tables, viewerId) =>
        (getPart(readMeeting(tables, CURRENT_WEEK), 'treasures_talk').assigneeId = viewerId),
    });

    expect(screen.getAllByText('Daniel Okafor is booked twice')).toHaveLength(2);
  });

  it('restores a cancelled meeting with its parts', async () => {
    await renderScreen('Schedules', undefined, {
      arrange: tables => (readMeeting(tables, CURRENT_WEEK).meeting.type = 'cancelled'),
    });

    await pressButton('Hold the meeting after all');

    expect(screen.getByText('1. Comfort That Lasts')).toBeOnTheScreen();
  });
});
