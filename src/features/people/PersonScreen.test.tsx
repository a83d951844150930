import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../testing/renderScreen';
import { answerRequests, getPersonId, respondWithCodes } from '../../testing/people';

const withoutCode = { personId: getPersonId('Chidi Okafor') };
const withCode = { personId: getPersonId('Ana Ribeiro') };

it('lists the others in the household', async () => {
  await renderScreen('Person', withCode);

  expect(screen.getByRole('button', { name: /Beatriz Ribeiro/ })).toBeOnTheScreen();
});

it('copies a generated code', async () => {
  const { platform } = await renderScreen('Person', withoutCode, {
    wrapApi: answerRequests(respondWithCodes),
  });

  await pressButton('Generate code');
  await pressButton('Copy: Personal code');

  expect(platform.copyText).toHaveBeenCalledWith('K7QM4XPD');
});

it('shows a code only until its sheet closes', async () => {
  await renderScreen('Person', withoutCode, { wrapApi: answerRequests(respondWithCodes) });
  await pressButton('Generate code');
  expect(screen.getByText('K7QM 4XPD')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.queryByText('K7QM 4XPD')).not.toBeOnTheScreen();
});

it('keeps the old code if the reset is cancelled', async () => {
  const respond = jest.fn();
  await renderScreen('Person', withCode, { wrapApi: answerRequests(respond) });

  await pressButton('Reset code');
  await pressButton('Cancel');

  expect(respond).not.toHaveBeenCalled();
});

it('deactivates a person after a confirmation', async () => {
  const respond = jest.fn();
  await renderScreen('Person', withCode, { wrapApi: answerRequests(respond) });

  await pressButton('Deactivate person');
  await pressButton('Deactivate now');

  expect(respond).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'post', url: `/people/${withCode.personId}/deactivation` }),
  );
});

it('lets an elder neither reset nor deactivate another elder', async () => {
  await renderScreen(
    'Person',
    { personId: getPersonId('Paul Meier') },
    {
      arrange: (tables, viewerId) => (tables.profiles[viewerId].role = 'elder'),
    },
  );

  expect(screen.queryByRole('button', { name: /Reset code|Deactivate/ })).not.toBeOnTheScreen();
});

it('says so when the person was erased', async () => {
  await renderScreen('Person', withCode, {
    arrange: tables => (tables.people[withCode.personId].isErased = true),
  });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
