import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { showToast } from './toast';

it('dismisses a toast that is tapped', async () => {
  await renderComponent(() => null);
  act(() => showToast('Saved'));

  fireEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
});
