import { screen } from '@testing-library/react-native';

import type { Tables } from '../../sync/tables';
import {
  getTestCongregation,
  pressButton,
  pressControl,
  renderScreen,
  typeInto,
} from '../../testing/renderScreen';

function arrangeAbsence(startDate: string, endDate: string) {
  return (tables: Tables, personId: string): void => {
    tables.absences = { trip: { id: 'trip', personId, startDate, endDate, note: 'Trip' } };
  };
}

it('lists only a publisher’s own absences', async () => {
  await renderScreen('Absences', undefined, { viewer: 'publisher' });

  expect(screen.getByText(/Visiting family in Porto/)).toBeOnTheScreen();
  expect(screen.queryByText(/Work trip/)).toBeNull();
});

it('lets an elder list everyone’s absences', async () => {
  await renderScreen('Absences');

  await pressControl('tab', 'Everyone');

  expect(screen.getByText('Ana Ribeiro')).toBeOnTheScreen();
});

it('denies a publisher another person’s list', async () => {
  await renderScreen('Absences', { personId: getTestCongregation().elderId }, { viewer: 'publisher' });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});

it('shows the empty state once every absence has ended', async () => {
  await renderScreen('Absences', undefined, { arrange: arrangeAbsence('2027-01-02', '2027-01-10') });

  expect(screen.getByText('No away dates')).toBeOnTheScreen();
});

it('requires both dates', async () => {
  await renderScreen('AbsenceForm', { personId: getTestCongregation().elderId });

  await pressButton('Save');

  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
});

it('saves a changed note', async () => {
  const { server } = await renderScreen(
    'AbsenceForm',
    { absenceId: 'trip' },
    { arrange: arrangeAbsence('2027-06-01', '2027-06-09') },
  );

  await typeInto('Note (optional)', 'Convention');
  await pressButton('Save');

  expect(server.tables.absences.trip.note).toBe('Convention');
});

it('warns of the assignments within the dates', async () => {
  await renderScreen(
    'AbsenceForm',
    { absenceId: 'trip' },
    { viewer: 'publisher', arrange: arrangeAbsence('2027-01-16', '2027-01-16') },
  );

  expect(screen.getByText('Cleaning')).toBeOnTheScreen();
});

it('restores a deleted absence on undo', async () => {
  const { server } = await renderScreen(
    'AbsenceForm',
    { absenceId: 'trip' },
    { arrange: arrangeAbsence('2027-06-01', '2027-06-09') },
  );

  await pressButton('Delete away dates');
  expect(server.tables.absences).toEqual({});
  await pressButton('Undo');

  expect(Object.values(server.tables.absences)).toMatchObject([{ startDate: '2027-06-01', note: 'Trip' }]);
});
