import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen, typeInto } from '../../testing/renderScreen';

it('adds a person', async () => {
  const { server } = await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await typeInto('Last name', 'Żółć');
  await pressButton('Save');

  expect(Object.values(server.tables.people)).toContainEqual(expect.objectContaining({ lastName: 'Żółć' }));
});

it('shows an error beside a missing name', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
