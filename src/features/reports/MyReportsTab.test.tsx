import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import type { Tables } from '../../sync/tables';
import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import { findReport } from './reportIndex';

type Options = Parameters<typeof renderScreen>[2];

function renderMyReport(options: Options = {}) {
  return renderScreen('Reports', undefined, { viewer: 'publisher', ...options });
}

function failMutations(error: AppError): Options {
  return { wrapApi: () => ({ sendMutation: () => Promise.reject(error) }) };
}

function lockDecember(tables: Tables): void {
  tables.monthLocks.lock = {
    id: 'lock',
    month: '2026-12',
    lockedAt: '2027-01-10T10:00:00Z',
    lockedById: null,
  };
}

it('sends stepped and typed figures', async () => {
  const { server, viewerId } = await renderMyReport();

  await pressButton('Increase: Bible studies');
  await typeInto('Hours', '54');
  await pressButton('Send December report');

  expect(findReport(server.tables, viewerId, '2026-12')).toMatchObject({
    participated: true,
    studies: 1,
    hours: 54,
  });
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('asks for an answer before sending', async () => {
  await renderMyReport();

  await pressButton('Send December report');

  expect(screen.getByText('Choose Yes or No.')).toBeOnTheScreen();
});

it('drops typed figures, even invalid ones, when the answer is No', async () => {
  const { server, viewerId } = await renderMyReport();

  await typeInto('Bible studies', '120');
  await pressControl('radio', 'No');
  await pressButton('Send December report');

  expect(findReport(server.tables, viewerId, '2026-12')).toMatchObject({ participated: false, studies: 0 });
});

it('asks only pioneers for hours', async () => {
  await renderMyReport({ arrange: tables => (tables.pioneerEnrolments = {}) });

  expect(screen.getByLabelText('Bible studies')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Hours')).toBeNull();
});

it('keeps typed input while the other month is shown', async () => {
  await renderMyReport();

  await typeInto('Hours', '54');
  await pressControl('tab', 'January');
  await pressControl('tab', 'December');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('54');
});

it('lets a sent report be corrected', async () => {
  const { server, viewerId } = await renderMyReport();
  await typeInto('Hours', '54');
  await pressButton('Send December report');

  await pressButton('Edit report');
  await pressButton('Decrease: Hours');
  await pressButton('Send December report');

  expect(findReport(server.tables, viewerId, '2026-12')?.hours).toBe(53);
});

it('shows a report as waiting while there is no connection', async () => {
  await renderMyReport(failMutations(new AppError('network_error', 'No response.')));

  await pressControl('radio', 'Yes');
  await pressButton('Send December report');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it('keeps a report that a lock refused on screen', async () => {
  await renderMyReport(failMutations(new AppError('month_locked', 'Locked.', { status: 409 })));

  await typeInto('Hours', '54');
  await pressButton('Send December report');

  expect(screen.getByText('Ana Ribeiro, December 2026: Participated · 54 hours')).toBeOnTheScreen();
  expect(screen.getByText(/Give your report to the secretary/)).toBeOnTheScreen();
});

it('opens on the current month once the previous one is locked', async () => {
  await renderMyReport({ arrange: lockDecember });

  expect(screen.getByRole('button', { name: 'Send January report' })).toBeOnTheScreen();
});

it('offers no form to someone who is not a publisher', async () => {
  await renderMyReport({ arrange: (tables, viewerId) => (tables.profiles[viewerId].publisherSince = null) });

  expect(screen.getByRole('heading', { name: 'No report for January' })).toBeOnTheScreen();
});
