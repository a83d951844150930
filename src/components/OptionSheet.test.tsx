import { screen } from '@testing-library/react-native';

import { renderComponent } from '../testing/renderComponent';
import { pressControl, typeInto } from '../testing/renderScreen';
import { OptionSheet } from './OptionSheet';

async function renderOptions(optionCount: number) {
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: index,
    label: `Hall ${index}`,
    description: index === 20 ? 'Annexe' : undefined,
  }));
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderComponent(() => <OptionSheet title="Hall" options={options} {...handlers} />);
  return handlers;
}

it('reports the chosen option and closes', async () => {
  const { onSelect, onClose } = await renderOptions(3);

  await pressControl('radio', 'Hall 2');

  expect(onSelect).toHaveBeenCalledWith(2);
  expect(onClose).toHaveBeenCalled();
});

it('has no search box for a short list', async () => {
  await renderOptions(3);

  expect(screen.queryByLabelText('Search')).toBeNull();
});

it('finds an option by its description', async () => {
  await renderOptions(30);

  await typeInto('Search', 'annexe');

  expect(screen.getByRole('radio')).toHaveTextContent(/^Hall 20/);
});

it('filters a long list by the query', async () => {
  await renderOptions(30);

  await typeInto('Search', '27');

  expect(screen.getByRole('radio')).toHaveTextContent(/^Hall 27/);
});
