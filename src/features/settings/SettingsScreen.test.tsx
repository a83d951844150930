import { screen } from '@testing-library/react-native';

import { AppError } from '../../api/errors';
import { getCongregation } from '../../store/selectors';
import { flushUpdates, pressButton, pressControl, renderScreen } from '../../testing/renderScreen';
import { updateCongregation } from '../admin/mutations';
import { readPreferences } from './preferences';

it('switches the language at once', async () => {
  await renderScreen('Settings');

  await pressButton(/^Language/);
  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it.each([
  [/^Appearance/, 'Light', { theme: 'light' }],
  [/^Text size/, 'Very large', { textScale: 1.5 }],
])('stores the choice for %s', async (row, option, expected) => {
  const { platform } = await renderScreen('Settings');

  await pressButton(row);
  await pressControl('radio', option);

  expect(await readPreferences(platform)).toMatchObject(expected);
});

it('warns about unsent edits before signing out', async () => {
  const sendMutation = () => Promise.reject(new AppError('network_error', 'No response.'));
  const { workspace, server, session } = await renderScreen('Settings', undefined, {
    wrapApi: () => ({ sendMutation }),
  });
  const congregation = getCongregation(server.tables);
  void workspace.engine.submit(updateCongregation, [{ id: congregation.id, values: congregation }]);
  await flushUpdates();

  await pressButton('Sign out');

  expect(screen.getByText(/1 edit has not reached the server/)).toBeOnTheScreen();
  expect(session.signOut).not.toHaveBeenCalled();
});

it('states in About that the app is independent', async () => {
  await renderScreen('Settings', undefined, { viewer: 'publisher' });

  await pressButton(/^About Lampstand/);

  expect(screen.getByText(/not affiliated/)).toBeOnTheScreen();
});
