import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Tables } from '../../sync/tables';
import { pressButton, pressControl, renderScreen, typeInto } from '../../testing/renderScreen';
import type { Notice } from './selectors';

function findNotice(tables: Tables, titleStart: string): Notice | undefined {
  return Object.values(tables.notices).find(({ title }) => title.startsWith(titleStart));
}

it('lists an old pinned notice before a newer one', async () => {
  await renderScreen('Notices', undefined, {
    arrange(tables) {
      findNotice(tables, 'Hall')!.pinned = false;
      findNotice(tables, 'Parking')!.pinned = true;
    },
  });

  expect(screen.getAllByText(/^(Hall cleaning|Parking at)/)[0]).toHaveTextContent(/^Parking/);
});

it("hides a notice after its last day in the congregation's time zone", async () => {
  jest.setSystemTime(Date.parse('2027-01-11T23:30:00Z'));

  await renderScreen('Notices', undefined, {
    arrange: tables => (findNotice(tables, 'Hall')!.expiresAt = '2027-01-11'),
  });

  expect(screen.queryByText('Hall cleaning on Saturday')).toBeNull();
});

it('names the author and the date of a notice', async () => {
  await renderScreen('Notices');

  expect(screen.getByRole('button', { name: /Travel to/ })).toHaveTextContent(/Samuel Adeyemi · 9 Jan/);
});

it('offers a publisher no way to post', async () => {
  await renderScreen('Notices', undefined, { viewer: 'publisher' });

  expect(screen.queryByRole('button', { name: 'New notice' })).toBeNull();
});

it('posts a notice', async () => {
  await renderScreen('Notices');

  await pressButton('New notice');
  await typeInto('Title', 'Garden day');
  await pressButton('Post');

  expect(screen.getByRole('button', { name: /Garden day/ })).toBeOnTheScreen();
});

it('rejects an expiry in the past', async () => {
  await renderScreen('NoticeForm', {});

  await pressButton(/^Show until/);
  await typeInto('Picker', '2027-01-10');
  await pressButton('Post');

  expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
});

it('edits a notice', async () => {
  await renderScreen('Notices');
  await pressButton(/Hall cleaning/);

  await pressButton('Edit notice');
  await typeInto('Title', 'Hall cleaning on Sunday');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Hall cleaning on Sunday' })).toBeOnTheScreen();
});

it('deletes a notice after a confirmation', async () => {
  const { server } = await renderScreen('Notices');
  await pressButton(/Hall cleaning/);

  await pressButton('Delete notice');
  await pressButton('Delete');

  expect(findNotice(server.tables, 'Hall')).toBeUndefined();
});

it('opens a link in the body', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen('Notices');
  await pressButton(/Travel to/);

  await pressControl('link', 'https://example.org/assembly');

  expect(openUrl).toHaveBeenCalledWith('https://example.org/assembly');
});
