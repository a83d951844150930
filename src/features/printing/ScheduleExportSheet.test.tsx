import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import type { PdfDocument } from '../../platform/documents';
import type { PlatformAdapters } from '../../platform/types';
import type { Tables } from '../../sync/tables';
import { flushUpdates, pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';

async function openSheet(
  action: 'Print' | 'Share',
  options?: Parameters<typeof renderScreen>[2],
): Promise<PlatformAdapters> {
  const { platform } = await renderScreen('Schedules', undefined, options);
  await pressButton(action);
  return platform;
}

function getDocument(platform: PlatformAdapters): PdfDocument {
  return jest.mocked(platform.createPdf).mock.calls[0][0];
}

function unpublishNextWeek(tables: Tables): void {
  Object.values(tables.meetings)
    .filter(({ weekStart }) => weekStart === '2027-01-18')
    .forEach(meeting => (meeting.status = 'draft'));
}

it('shares this week in two taps, and closes', async () => {
  const platform = await openSheet('Share');

  await pressButton('Share');

  expect(platform.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Riverside midweek 2027-01-11.pdf' }),
  );
  expect(screen.queryByText('Share schedule')).toBeNull();
});

it('opens the viewer for Print', async () => {
  const platform = await openSheet('Print');

  await pressButton('Print');

  expect(platform.viewFile).toHaveBeenCalledTimes(1);
});

it('makes one file of a double tap, and shows its progress', async () => {
  const createPdf = jest.fn(() => new Promise<never>(() => undefined));
  await openSheet('Share', { platform: { createPdf } });

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));
  await flushUpdates();

  expect(createPdf).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Preparing the PDF…')).toBeVisible();
});

it('says why an export failed, and retries it', async () => {
  const viewFile = jest
    .fn()
    .mockRejectedValueOnce(new AppError('no_pdf_viewer', 'No activity handles PDFs.'));
  await openSheet('Print', { platform: { viewFile } });
  await pressButton('Print');
  expect(screen.getByText(/no app that opens PDFs/)).toBeVisible();

  await pressButton('Try again');

  expect(viewFile).toHaveBeenCalledTimes(2);
});

it('defaults to Letter in the United States', async () => {
  const getDeviceSettings = () => ({ languages: ['en'], region: 'US', timeZone: 'America/Chicago' });
  const platform = await openSheet('Print', { platform: { getDeviceSettings } });

  await pressButton('Print');

  expect(getDocument(platform).format).toMatchObject({ width: 612, height: 792 });
});

it('prints in the congregation’s language', async () => {
  const platform = await openSheet('Print', {
    arrange: tables => (Object.values(tables.congregations)[0].language = 'de'),
  });

  await pressButton('Print');

  expect(getDocument(platform).html).toContain('Donnerstag, 14. Januar');
});

it('prints a draft, marked as one, once an elder includes it', async () => {
  const platform = await openSheet('Print', { arrange: unpublishNextWeek });
  await pressControl('tab', 'This month');
  expect(screen.getByText('3 midweek meetings')).toBeVisible();

  await pressControl('switch', /Include 1 draft/);
  await pressButton('Print');

  expect(getDocument(platform).html).toMatch(/Thursday 21 January.*>Draft</s);
});

it('offers a publisher neither drafts nor slips', async () => {
  await openSheet('Print', { viewer: 'publisher', arrange: unpublishNextWeek });

  await pressControl('tab', 'This month');

  expect(screen.getByText('3 midweek meetings')).toBeVisible();
  expect(screen.queryByText(/draft|Slips/)).toBeNull();
});

it('disables Print for a range without meetings', async () => {
  await openSheet('Print');
  await pressControl('tab', 'Range');

  await pressButton(/^From/);
  await typeInto('Picker', '2028-06-01');

  expect(screen.getByText('1 June 2028')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

it('shares both meetings of a week as text', async () => {
  const platform = await openSheet('Share');
  await pressControl('radio', 'Both');

  await pressButton('Share as text');

  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Midweek meeting · Thursday 14 January.*Weekend meeting/s),
  );
});
