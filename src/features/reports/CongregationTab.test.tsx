import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { findLock } from './months';
import { computeTotals, getTotals } from './totals';

it('names the missing people before locking', async () => {
  await renderScreen('Reports');

  await pressButton('Lock December');

  expect(screen.getByText(/Daniel Okafor, .*Ana Ribeiro/)).toBeOnTheScreen();
});

it('locks the month with the totals on screen', async () => {
  const { server } = await renderScreen('Reports');
  const expected = computeTotals(server.tables, '2026-12');

  await pressButton('Lock December');
  await pressButton('Lock month');

  expect(getTotals({ ...server.tables, serviceReports: {} }, '2026-12')).toMatchObject(expected);
});

it('unlocks a month after a confirmation', async () => {
  const { server } = await renderScreen('Reports', { month: '2026-11' });

  await pressButton('Unlock');
  await pressButton('Unlock month');

  expect(findLock(server.tables, '2026-11')).toBeUndefined();
});

it('offers the reminder once a day', async () => {
  await renderScreen('Reports');

  await pressButton(/Remind the other/);

  expect(screen.getByRole('button', { name: 'Reminded today' })).toBeDisabled();
});

it('copies a figure on a tap', async () => {
  const copyText = jest.fn();
  const { server } = await renderScreen('Reports', undefined, { platform: { copyText } });

  await pressButton(/^Regular pioneers, Hours/);

  expect(copyText).toHaveBeenCalledWith(String(getTotals(server.tables, '2026-12').regularHours));
});

it('shows no figures for an old month that could not be fetched', async () => {
  const error = new AppError('network_error', 'No response.');
  await renderScreen(
    'Reports',
    { month: '2024-03' },
    {
      wrapApi: api => ({
        send: request => (request.url === '/reports' ? Promise.reject(error) : api.send(request)),
      }),
    },
  );

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Totals')).toBeNull();
});

it('shows an elder without the reports right only their own report', async () => {
  await renderScreen(
    'Reports',
    { tab: 'congregation' },
    {
      arrange: (tables, viewerId) => Object.assign(tables.profiles[viewerId], { role: 'elder', rights: [] }),
    },
  );

  expect(screen.getByRole('heading', { name: 'My report' })).toBeOnTheScreen();
  expect(screen.queryByText('Totals')).toBeNull();
});

it('shares the service year as a CSV file', async () => {
  const { platform } = await renderScreen('Reports');

  await pressButton('Print and export');
  await pressButton(/Spreadsheet/);
  await pressControl('radio', /Service year 2027/);
  await pressButton('Share');

  expect(platform.createTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/csv', content: expect.stringContaining('Ribeiro,Ana') }),
  );
});
