import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { buildTemplate, getPart } from './testing/meetings';
import { answerTalkRequests } from './testing/talkApi';

it('opens the weekend of an upcoming talk', async () => {
  await renderScreen('PublicTalks');

  await pressButton(/What Makes a House a Home/);

  expect(screen.getByRole('heading', { name: '18–24 January' })).toBeOnTheScreen();
});

it('finds exactly the typed outline number in the history', async () => {
  await renderScreen('PublicTalks');

  await pressControl('tab', 'History');
  await typeInto('Number, title or speaker', '5');

  expect(screen.getAllByText(/^No\. /)).toEqual([screen.getByText(/^No\. 5 /)]);
});

it('loads talks that are older than the synced years', async () => {
  const part = { ...getPart(buildTemplate('weekend', '2023-02-27'), 'public_talk'), title: 'An Old Talk' };
  const wrapApi = answerTalkRequests({ talks: [{ date: '2023-03-05', part }], hasMore: false });
  await renderScreen('PublicTalks', undefined, { wrapApi });
  await pressControl('tab', 'History');
  await typeInto('Number, title or speaker', 'an old talk');

  await pressButton('Load older talks');

  expect(screen.getByText('An Old Talk')).toBeOnTheScreen();
});

it('refuses a publisher', async () => {
  await renderScreen('PublicTalks', undefined, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
