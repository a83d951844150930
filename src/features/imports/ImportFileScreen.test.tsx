import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import type { ApiRequest } from '../../api/request';
import { pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { answerRequests } from '../../testing/people';
import type { ImportPreview } from './useFileImport';

const NAME = { firstName: 'Eva', lastName: 'Vogel', groupName: '', value: '' };
const PREVIEW: ImportPreview = {
  sheetNames: [''],
  sheetName: '',
  isHeaderRecognized: true,
  columns: [{ index: 0, header: 'Mobile', example: '0171', field: null }],
  availableFields: ['full_name', 'phone'],
  missingFields: [],
  ambiguousDate: null,
  rows: [
    { ...NAME, number: 2, status: 'new' },
    { ...NAME, number: 3, status: 'skipped', reason: 'invalid_value', field: 'gender', value: 'blue' },
  ],
  newGroupNames: [],
};

async function chooseFile(respond: (request: ApiRequest) => unknown): Promise<void> {
  await renderScreen(
    'ImportFile',
    { kind: 'people' },
    {
      platform: { pickFile: async () => ({ name: 'list.csv', base64: '' }) },
      wrapApi: answerRequests(respond),
    },
  );
  await pressButton('Choose file');
}

it('gives the reason for a skipped row', async () => {
  await chooseFile(() => PREVIEW);

  await pressButton('Continue');

  expect(screen.getByText(/“blue” does not fit “Gender”/)).toBeOnTheScreen();
});

it('imports with the corrected mapping', async () => {
  const respond = jest.fn((_request: ApiRequest) => PREVIEW);
  await chooseFile(respond);

  await pressButton(/^Mobile/);
  await pressControl('radio', 'Phone');
  await pressButton('Continue');
  await pressButton('Import 1 person');

  expect(respond.mock.lastCall?.[0]).toMatchObject({
    url: '/imports/people',
    body: { options: { overrides: [{ index: 0, field: 'phone' }] } },
  });
});

it.each<Partial<ImportPreview>>([{ missingFields: ['last_name'] }, { ambiguousDate: '01/02/2026' }])(
  'does not continue with %j',
  async openQuestion => {
    await chooseFile(() => ({ ...PREVIEW, ...openQuestion }));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  },
);

it('goes back from the preview to the columns', async () => {
  await chooseFile(() => PREVIEW);
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Columns' })).toBeOnTheScreen();
});

it('names the cause when the file is refused', async () => {
  await chooseFile(() => {
    throw new AppError('import_malformed_csv', 'Row 7.', { status: 422, details: { row: 7 } });
  });

  expect(screen.getByText(/^Row 7 has a misplaced quotation mark/)).toBeOnTheScreen();
});

it('keeps the report import from an elder who is no admin', async () => {
  await renderScreen(
    'ImportFile',
    { kind: 'reports' },
    {
      arrange: (tables, viewerId) => (tables.profiles[viewerId].role = 'elder'),
    },
  );

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
