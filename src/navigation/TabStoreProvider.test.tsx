import { act, fireEvent, screen } from '@testing-library/react-native';

import { updatePerson } from '../features/people/mutations';
import { buildRenaming } from '../testing/personEdits';
import { getTestCongregation, renderScreen } from '../testing/renderScreen';

const HIDDEN = { includeHiddenElements: true };

/** Renames the viewer, whom Home greets, while the More tab is shown. */
async function renameViewerFromAnotherTab() {
  const { tables, elderId } = getTestCongregation();
  const { workspace } = await renderScreen('Home');
  fireEvent.press(screen.getByLabelText('More'));
  await act(() => workspace.engine.submit(updatePerson, [buildRenaming(tables, elderId, 'Dan')]));
}

it('shows an edit on the visible tab before a hidden tab renders it', async () => {
  await renameViewerFromAnotherTab();

  expect(screen.getByText('Dan Okafor')).toBeVisible();
  expect(screen.queryByText('Hello, Dan', HIDDEN)).toBeNull();
});

it('renders an edit in a hidden tab after a delay', async () => {
  await renameViewerFromAnotherTab();

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByText('Hello, Dan', HIDDEN)).toBeOnTheScreen();
});

it('shows an edit at once in a tab that is opened', async () => {
  await renameViewerFromAnotherTab();

  fireEvent.press(screen.getByLabelText('Home'));

  expect(screen.getByText('Hello, Dan')).toBeVisible();
});
