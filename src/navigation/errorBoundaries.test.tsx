import { screen } from '@testing-library/react-native';

import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import * as syncTriggers from '../features/syncStatus/useSyncTriggers';
import { renderApp } from '../testing/renderApp';
import { renderComponent } from '../testing/renderComponent';
import { pressButton } from '../testing/renderScreen';

const FAILURE_TITLE = 'This could not be shown';

let isFailing: boolean;

function throwIfFailing(): void {
  if (isFailing) {
    throw new Error('Expected render error.');
  }
}

function FailingContent() {
  throwIfFailing();
  return <Text>Content</Text>;
}

beforeEach(() => {
  isFailing = true;
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

it('shows a failed screen again after a retry', async () => {
  await renderComponent(FailingContent);
  isFailing = false;

  await pressButton('Try again');

  expect(screen.getByText('Content')).toBeVisible();
});

it('keeps the frame of a sheet whose content fails', async () => {
  await renderComponent(() => (
    <Sheet title="Options" onClose={jest.fn()}>
      <FailingContent />
    </Sheet>
  ));

  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('keeps the session when the navigator fails', async () => {
  jest.spyOn(syncTriggers, 'useSyncTriggers').mockImplementation(throwIfFailing);
  await renderApp();
  await pressButton(/demo/i);
  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  isFailing = false;

  await pressButton('Try again');

  expect(screen.getByLabelText('Schedules')).toBeVisible();
});
