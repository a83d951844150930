import { screen } from '@testing-library/react-native';

import { getTestCongregation, pressButton, renderScreen } from '../../testing/renderScreen';
import { answerRequests, getPersonId, respondWithCodes } from '../../testing/people';

const { tables } = getTestCongregation();
const groupId = tables.people[getPersonId('Chidi Okafor')].groupId!;

it('issues codes to the members of the group who have none', async () => {
  const respond = jest.fn(respondWithCodes);
  await renderScreen('CodeCards', { groupId }, { wrapApi: answerRequests(respond) });

  await pressButton(/^Generate/);

  const expectedIds = Object.keys(tables.people).filter(
    id => tables.people[id].groupId === groupId && !tables.profiles[id].hasCode,
  );
  expect(new Set((respond.mock.calls[0][0].body as { personIds: string[] }).personIds)).toEqual(
    new Set(expectedIds),
  );
});

it('says so if the group has nobody to choose', async () => {
  await renderScreen(
    'CodeCards',
    { groupId },
    { arrange: ({ people }) => Object.values(people).forEach(person => (person.groupId = null)) },
  );

  expect(screen.getByRole('heading', { name: 'Nobody to choose' })).toBeOnTheScreen();
});

it('prints the issued codes', async () => {
  const { platform } = await renderScreen(
    'CodeCards',
    { groupId },
    { wrapApi: answerRequests(respondWithCodes) },
  );

  await pressButton(/^Generate/);
  await pressButton('Print cards');
  await pressButton('Print');

  expect(platform.createPdf).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('K7QM 4XPD') }),
  );
});

it('asks before the issued codes are lost', async () => {
  await renderScreen('CodeCards', { groupId }, { wrapApi: answerRequests(respondWithCodes) });
  await pressButton(/^Generate/);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Have you printed the cards?' })).toBeOnTheScreen();
});
