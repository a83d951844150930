import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { ELIGIBILITY_PRESETS } from './eligibility';
import { getPersonId } from '../../testing/people';

it('adds a person', async () => {
  const { server } = await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await typeInto('Last name', 'Żółć');
  await pressButton('Save');

  expect(Object.values(server.tables.people)).toContainEqual(expect.objectContaining({ lastName: 'Żółć' }));
});

it('expects a new person to report for the previous month', async () => {
  await renderScreen('PersonForm', {});

  expect(screen.getByRole('button', { name: /^Reports from.*December 2026/ })).toBeOnTheScreen();
});

it('expects no report from a new person for a locked month', async () => {
  const lock = { id: 'lock', month: '2026-12', lockedAt: '2027-01-10T09:00:00Z' };
  await renderScreen(
    'PersonForm',
    {},
    { arrange: (tables, lockedById) => (tables.monthLocks.lock = { ...lock, lockedById }) },
  );

  expect(screen.getByRole('button', { name: /^Reports from.*January 2027/ })).toBeOnTheScreen();
});

it('shows an error beside a missing name', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

it('marks an email address without a top-level domain', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('Email', 'ana@example');
  await pressButton('Save');

  expect(screen.getByText('Enter an address like name@example.org.')).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('First name', 'Łukasz');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('fills in the eligibility from a preset', async () => {
  const personId = getPersonId('Ana Ribeiro');
  const { server } = await renderScreen('PersonForm', { personId });

  await pressButton(/^Preset/);
  await pressControl('radio', 'Brother');
  await pressButton('Save');

  expect(server.tables.profiles[personId].eligibility).toEqual(ELIGIBILITY_PRESETS.brother);
});

it('starts a household with someone who had none', async () => {
  const personId = getPersonId('Ana Ribeiro');
  const relativeId = getPersonId('Joy Adeyemi');
  const { server } = await renderScreen(
    'PersonForm',
    { personId },
    {
      arrange: tables => (tables.profiles[relativeId].householdId = null),
    },
  );

  await pressButton(/^Same household as/);
  await pressControl('radio', 'Joy Adeyemi');
  await pressButton('Save');

  const { profiles } = server.tables;
  expect(profiles[personId].householdId).toEqual(expect.any(String));
  expect(profiles[relativeId].householdId).toBe(profiles[personId].householdId);
});

it('expects no reports from a student', async () => {
  const personId = getPersonId('Ana Ribeiro');
  const { server } = await renderScreen('PersonForm', { personId });

  await pressButton(/^Serves as/);
  await pressControl('radio', 'Student, not a publisher');
  await pressButton('Save');

  expect(server.tables.profiles[personId].publisherSince).toBeNull();
});

it('asks before adding a name that is already listed', async () => {
  await renderScreen('PersonForm', {});

  await typeInto('First name', 'Ana');
  await typeInto('Last name', 'Ribeiro');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Ana Ribeiro is already listed' })).toBeOnTheScreen();
});
