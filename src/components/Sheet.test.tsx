import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderComponent } from '../testing/renderComponent';
import { flushUpdates, pressButton } from '../testing/renderScreen';
import { Button } from './Button';
import { useConfirm } from './confirm';
import { Sheet } from './Sheet';

const onAnswer = jest.fn();

function SheetOwner() {
  const [isOpen, setIsOpen] = useState(true);
  const [, setRenderCount] = useState(0);
  const confirm = useConfirm();

  function askQuestion(): void {
    void confirm({ title: 'Sure?', message: 'It is final.', confirmLabel: 'Yes' }).then(onAnswer);
    setTimeout(() => setRenderCount(count => count + 1), 100);
  }

  return (
    isOpen && (
      <Sheet title="Options" onClose={() => setIsOpen(false)}>
        <Button label="Ask" onPress={askQuestion} />
      </Sheet>
    )
  );
}

const queryMountedText = (text: string) => screen.queryByText(text, { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

it('is hidden from screen readers as soon as it starts to close', async () => {
  await renderComponent(SheetOwner);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(queryMountedText('Options')).not.toBeNull();
  expect(screen.queryByText('Options')).toBeNull();
});

it('unmounts after its exit animation', async () => {
  await renderComponent(SheetOwner);

  await pressButton('Close');

  expect(queryMountedText('Options')).toBeNull();
});

it('moves the screen reader into the sheet', async () => {
  await renderComponent(SheetOwner);

  await flushUpdates();

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

it('closes when another screen opens', async () => {
  const { navigation } = await renderComponent(SheetOwner);

  act(() => navigation.navigate('Other'));
  await flushUpdates();

  expect(queryMountedText('Options')).toBeNull();
});

it('answers an open question with no when another screen opens', async () => {
  const { navigation } = await renderComponent(SheetOwner);
  await pressButton('Ask');

  act(() => navigation.navigate('Other'));
  await flushUpdates();

  expect(onAnswer).toHaveBeenLastCalledWith(false);
});

it('closes only the top sheet on Android’s back button, also after the lower one has rendered again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(SheetOwner);
  await pressButton('Ask');

  const newestListener = addListener.mock.lastCall![1] as () => boolean;
  act(() => void newestListener());
  await flushUpdates();

  expect(queryMountedText('Sure?')).toBeNull();
  expect(screen.getByText('Options')).toBeVisible();
});
