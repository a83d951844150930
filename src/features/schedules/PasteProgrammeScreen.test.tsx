import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen, typeInto } from '../../testing/renderScreen';
import { getPart, readMeeting, UNPLANNED_WEEK } from './testing/meetings';

async function previewText(text: string) {
  const { server } = await renderScreen('PasteProgramme', { weekStart: UNPLANNED_WEEK });
  await typeInto('Programme text', text);
  await pressButton('Preview');
  return () => readMeeting(server.tables, UNPLANNED_WEEK);
}

it('starts a draft with the corrected programme', async () => {
  const readResult = await previewText('1. Comfrot (10 min.)');

  await pressButton(/^Comfrot/);
  await typeInto('Title', 'Comfort');
  await pressButton('Done');
  await pressButton('Use this programme');

  expect(getPart(readResult(), 'treasures_talk').title).toBe('Comfort');
});

it('turns an unrecognized line into a part', async () => {
  const readResult = await previewText('7. Newcomers, a quarter of an hour');

  await pressButton(/Newcomers/);
  await pressButton('Done');
  await pressButton('Use this programme');

  expect(getPart(readResult(), 'living_part').title).toBe('Newcomers, a quarter of an hour');
});

it('collapses many unrecognized lines until they are requested', async () => {
  await previewText('1. Comfort (10 min.)\nWhy?\nHow?\nWhen?\nWho?');
  expect(screen.queryByText('Why?')).not.toBeOnTheScreen();

  await pressButton('Show 4 lines');

  expect(screen.getByText('Why?')).toBeOnTheScreen();
});

it('names the parts that the programme removes', async () => {
  await previewText('4. Following Up (4 min.)');

  expect(screen.getByText(/will be removed: Starting a Conversation, Making Disciples$/)).toBeOnTheScreen();
});

it('does not save a part with 500 minutes', async () => {
  await previewText('1. Comfort (500 min.)');

  await pressButton('Use this programme');

  expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
});

it('shows an error beside empty text', async () => {
  await previewText(' ');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('goes back from the preview to the pasted text', async () => {
  await previewText('1. Comfort (10 min.)');

  await pressButton('Back');

  expect(screen.getByLabelText('Programme text')).toHaveDisplayValue('1. Comfort (10 min.)');
});
