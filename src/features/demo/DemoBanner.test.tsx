import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';
import { pressButton } from '../../testing/renderScreen';

async function openDemoMenu(): Promise<void> {
  await renderApp();
  await pressButton('Try demo');
  await pressButton('Switch or exit');
}

it('switches to the publisher’s view', async () => {
  await openDemoMenu();

  await pressButton('View as a publisher');

  expect(screen.getByRole('heading', { name: 'Hello, Ana' })).toBeOnTheScreen();
});

it('exits to the Welcome screen', async () => {
  await openDemoMenu();

  await pressButton('Exit demo');

  expect(screen.getByRole('button', { name: 'Try demo' })).toBeOnTheScreen();
});
