import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { ELIGIBILITY_PRESETS } from './eligibility';
import { getPersonId } from '../../testing/people';

it('makes a ticked person eligible', async () => {
  const { server } = await renderScreen('BulkEligibility');

  await pressControl('checkbox', /Samuel Adeyemi/);

  expect(server.tables.profiles[getPersonId('Samuel Adeyemi')].eligibility).toContain('bible_reading');
});

it('selects only the people whom the filter shows', async () => {
  const { server } = await renderScreen('BulkEligibility');

  await pressControl('radio', /^Brothers/);
  await pressButton('Select all');

  const readers = Object.values(server.tables.profiles).filter(({ eligibility }) =>
    eligibility.includes('bible_reading'),
  );
  expect(readers).toEqual(Object.values(server.tables.profiles).filter(({ gender }) => gender === 'male'));
});

it('undoes a change to many people', async () => {
  const { server } = await renderScreen('BulkEligibility');

  await pressButton('Select all');
  await pressButton('Undo');

  expect(server.tables.profiles[getPersonId('Ana Ribeiro')].eligibility).not.toContain('bible_reading');
});

it('gives the fitting preset to people who have no eligibility', async () => {
  const personId = getPersonId('Ana Ribeiro');
  const { server } = await renderScreen('BulkEligibility', undefined, {
    arrange: tables => (tables.profiles[personId].eligibility = []),
  });

  await pressButton('Use presets');

  expect(server.tables.profiles[personId].eligibility).toEqual(ELIGIBILITY_PRESETS.sister);
});
