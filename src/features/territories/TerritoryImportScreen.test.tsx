import { screen } from '@testing-library/react-native';

import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { pressButton, renderScreen } from '../../testing/renderScreen';

const SKIPPED_ITEM: Schemas['TerritoryImportItem'] = {
  number: '70',
  name: 'Hillside',
  polygon: null,
  rejection: 'territory_overlap',
  otherNumber: '14',
};

async function previewSkippedItem() {
  const wrapApi = (api: ApiClient): Partial<ApiClient> => ({
    send: async request =>
      request.url === '/sync' ? api.send(request) : ({ items: [SKIPPED_ITEM] } as never),
  });
  const platform = { pickFile: async () => ({ name: 'map.kml', base64: '' }) };
  await renderScreen('TerritoryImport', undefined, { wrapApi, platform });
  await pressButton('Choose a file');
}

it('says why a shape is skipped', async () => {
  await previewSkippedItem();

  expect(screen.getByText('It overlaps territory 14 by more than 5%.')).toBeOnTheScreen();
});

it('disables the import when every shape is skipped', async () => {
  await previewSkippedItem();

  expect(screen.getByRole('button', { name: 'Import 0 territories' })).toBeDisabled();
});
