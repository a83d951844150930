import { useRoute } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import * as listRow from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { updatePerson } from '../features/people/mutations';
import * as syncTriggers from '../features/syncStatus/useSyncTriggers';
import { NETWORK_ERROR } from '../testing/fakes/unreliableApi';
import { buildRenaming } from '../testing/personEdits';
import { renderApp } from '../testing/renderApp';
import { renderComponent } from '../testing/renderComponent';
import { getTestCongregation, pressButton, renderScreen } from '../testing/renderScreen';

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

it('retries the first screen of a stack without its parameters', async () => {
  const { navigation } = await renderComponent(function WeekScreen() {
    const { weekStart } = (useRoute().params ?? {}) as { weekStart?: string };
    return weekStart ? <FailingContent /> : <Text>This week</Text>;
  });
  act(() => navigation.navigate('Subject', { weekStart: '2027-01-18' }));

  await pressButton('Try again');

  expect(screen.getByText('This week')).toBeVisible();
});

it('keeps a queued edit while a screen has failed', async () => {
  const { tables, publisherId } = getTestCongregation();
  const { workspace } = await renderScreen('More', undefined, {
    wrapApi: () => ({ sendMutation: () => Promise.reject(NETWORK_ERROR) }),
  });
  await act(() => workspace.engine.submit(updatePerson, [buildRenaming(tables, publisherId, 'Anna')]));
  jest.spyOn(listRow, 'ListRow').mockImplementation(FailingContent);

  await pressButton(/^My group/);

  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  expect(screen.getByRole('button', { name: '1 waiting' })).toBeVisible();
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
