import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

import { renderComponent } from '../testing/renderComponent';
import { pressButton, pressControl } from '../testing/renderScreen';
import { Button } from './Button';
import { RowCard } from './Card';
import { PeriodSwitcher } from './PeriodSwitcher';
import { Screen } from './Screen';
import { SegmentedControl } from './SegmentedControl';
import { useSegmentMotion } from './segmentMotion';

const OPTIONS = [2026, 2027].map(year => ({ value: year, label: `Year ${year}` }));

const timing = jest.spyOn(Animated, 'timing');
const setValue = jest.spyOn(Animated.Value.prototype, 'setValue');

function SwitcherScreen() {
  const [year, setYear] = useState(2026);
  const toolbar = <PeriodSwitcher unit="year" title={String(year)} onStep={step => setYear(year + step)} />;
  return <Screen hasList toolbar={toolbar} />;
}

function SegmentScreen() {
  const [year, setYear] = useState(2026);
  return <Screen hasList toolbar={<SegmentedControl options={OPTIONS} value={year} onChange={setYear} />} />;
}

function RemountingSegmentScreen() {
  const [year, setYear] = useState(2026);
  const motion = useSegmentMotion();
  const toolbar = <SegmentedControl options={OPTIONS} value={year} onChange={setYear} motion={motion} />;
  return <Screen key={year} hasList toolbar={toolbar} />;
}

function RemovableRows() {
  const [labels, setLabels] = useState(['First', 'Second']);
  const rows = labels.map(label => (
    <Button key={label} label={label} onPress={() => setLabels(['Second'])} />
  ));
  return <RowCard>{rows}</RowCard>;
}

function setReducedMotion(isReduced: boolean): void {
  const calls = jest.mocked(AccessibilityInfo.addEventListener).mock.calls as unknown[][];
  const listener = calls.find(([event]) => event === 'reduceMotionChanged')![1] as (value: boolean) => void;
  act(() => listener(isReduced));
}

afterEach(() => {
  setReducedMotion(false);
  timing.mockClear();
  setValue.mockClear();
});

it('slides the previous period in from the left', async () => {
  await renderComponent(SwitcherScreen);

  await pressButton('Previous year');

  expect(setValue).toHaveBeenCalledWith(-1);
});

it('slides the content of a later segment in from the right', async () => {
  await renderComponent(SegmentScreen);

  await pressControl('tab', 'Year 2027');

  expect(setValue).toHaveBeenCalledWith(1);
});

it('slides the content in if each segment has its own screen', async () => {
  await renderComponent(RemountingSegmentScreen);

  await pressControl('tab', 'Year 2027');

  expect(setValue).toHaveBeenCalledWith(1);
});

it('closes the gap of a removed row', async () => {
  await renderComponent(RemovableRows);

  await pressButton('First');

  const collapse = expect.objectContaining({ toValue: 0, useNativeDriver: false });
  expect(timing).toHaveBeenCalledWith(expect.anything(), collapse);
});

it('removes a row without an animation if motion is reduced', async () => {
  await renderComponent(RemovableRows);
  setReducedMotion(true);

  await pressButton('First');

  expect(timing).not.toHaveBeenCalled();
});

it('changes the content without an animation if motion is reduced', async () => {
  await renderComponent(SegmentScreen);
  setReducedMotion(true);

  await pressControl('tab', 'Year 2027');

  expect(screen.getByRole('tab', { name: 'Year 2027' })).toBeSelected();
  expect(timing).not.toHaveBeenCalled();
});
