import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../testing/renderComponent';
import { typeInto } from '../testing/renderScreen';
import { Input } from './Input';
import { getRevealDistance } from './InputScrollView';
import { Sheet } from './Sheet';

const mockRenderedValues: string[] = [];

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => {
  const { createElement, useState: useMockState } = require('react');
  // Like the real component, it renders again on each keystroke, and would then write `value` to the native view.
  function TextInput(props: { value: string; onChangeText: (text: string) => void }) {
    const [, setNativeText] = useMockState('');
    mockRenderedValues.push(props.value);
    function onChangeText(text: string): void {
      props.onChangeText(text);
      setNativeText(text);
    }
    return createElement('TextInput', { ...props, onChangeText });
  }
  return { __esModule: true, default: TextInput };
});

describe('Input', () => {
  it('never renders a stale value inside a sheet', async () => {
    await renderComponent(function SearchSheet() {
      const [query, setQuery] = useState('');
      return (
        <Sheet title="Search" onClose={jest.fn()}>
          <Input aria-label="Query" value={query} onChangeText={setQuery} />
        </Sheet>
      );
    });
    mockRenderedValues.length = 0;

    await typeInto('Query', 'Ana');

    expect(new Set(mockRenderedValues)).toEqual(new Set(['Ana']));
  });

  it('reverts text that its owner rejects', async () => {
    await renderComponent(() => <Input aria-label="Hours" value="12" onChangeText={jest.fn()} />);

    await typeInto('Hours', '12x');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('12');
  });
});

describe('getRevealDistance', () => {
  const viewport = { top: 100, height: 300 };

  it('is 0 for an input that is in view', () => {
    expect(getRevealDistance({ top: 200, height: 44 }, viewport)).toBe(0);
  });

  it('reveals a covered input and the line below it', () => {
    expect(getRevealDistance({ top: 500, height: 44 }, viewport)).toBe(180);
  });

  it('keeps the top of an input that is taller than the viewport', () => {
    expect(getRevealDistance({ top: 150, height: 400 }, viewport)).toBe(50);
  });
});
