import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton, renderScreen } from '../../testing/renderScreen';
import { DRAFT_WEEK, getTestMeeting } from './testing/meetings';

const params = { meetingId: getTestMeeting(DRAFT_WEEK).meeting.id };

it('moves a part with an accessibility action', async () => {
  await renderScreen('PartOrder', params);

  const row = screen.getByRole('button', { name: /^5\. Following Up/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await flushUpdates();

  expect(screen.getByText('4. Following Up')).toBeOnTheScreen();
});

it('moves a part from its menu', async () => {
  await renderScreen('PartOrder', params);

  await pressButton(/^5\. Following Up/);
  await pressButton('Move down');

  expect(screen.getByText('6. Following Up')).toBeOnTheScreen();
});

it('lowers the running total when a part is deleted', async () => {
  await renderScreen('PartOrder', params);

  await pressButton(/^5\. Following Up/);
  await pressButton('Delete part');

  expect(screen.getByText('99 of 105 minutes planned')).toBeOnTheScreen();
});
