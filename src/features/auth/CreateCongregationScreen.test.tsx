import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import { renderApp } from '../../testing/renderApp';
import { pressButton, typeInto } from '../../testing/renderScreen';

async function fillSteps(createCongregation: () => unknown, email = 'jonas@example.org '): Promise<void> {
  await renderApp({ 'post /congregations': createCongregation });
  await pressButton('Create congregation');
  await typeInto('Congregation name', 'Lakeside');
  await pressButton('Continue');
  await pressButton('Continue');
  await typeInto('First name', 'Jonas');
  await typeInto('Last name', 'Berg');
  await typeInto('Email', email);
}

it('sends the values of all steps, and shows the new codes', async () => {
  const createCongregation = jest.fn(() => ({ congregationCode: 'R7VK2M', personalCode: '4TQ9HD2A' }));
  await fillSteps(createCongregation);

  await pressButton('Create congregation');

  expect(createCongregation).toHaveBeenCalledWith({
    congregation: expect.objectContaining({ name: 'Lakeside', timeZone: 'Europe/Berlin', midweekDay: 4 }),
    creator: { firstName: 'Jonas', lastName: 'Berg', email: 'jonas@example.org' },
  });
  expect(screen.getByText('R7VK2M')).toBeOnTheScreen();
});

it('stays on the first step without a name', async () => {
  await renderApp();
  await pressButton('Create congregation');

  await pressButton('Continue');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('marks an invalid email address', async () => {
  await fillSteps(jest.fn(), 'jonas');

  await pressButton('Create congregation');

  expect(screen.getByText(/Enter an address/)).toBeOnTheScreen();
});

it('goes back one step at a time and keeps the input', async () => {
  await fillSteps(jest.fn());

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByLabelText('Congregation name')).toHaveDisplayValue('Lakeside');
});

it('keeps the input when there is no connection', async () => {
  await fillSteps(() => Promise.reject(new AppError('network_error', 'No response.')));

  await pressButton('Create congregation');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Jonas');
});
