import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../../testing/renderComponent';
import { flushUpdates, pressButton, typeInto } from '../../testing/renderScreen';
import { FormFields } from './FormFields';
import { FormScreen } from './FormScreen';

/** Opens the form above another screen, so that it can close. */
async function renderForm(isSaved = true) {
  const onSubmit = jest.fn(async (_values: object) => isSaved);
  const { navigation } = await renderComponent(function HallForm() {
    const form = useForm({ defaultValues: { name: 'Main', seatCount: null as number | null } });
    return (
      <FormScreen form={form} onSubmit={onSubmit}>
        <FormFields
          form={form}
          fields={[
            { kind: 'text', name: 'name', label: 'Name', rules: { isRequired: true, maxLength: 5 } },
            { kind: 'number', name: 'seatCount', label: 'Seats', rules: { maximum: 500 } },
          ]}
        />
      </FormScreen>
    );
  });
  act(() => navigation.reset({ index: 1, routes: [{ name: 'Other' }, { name: 'Subject' }] }));
  await flushUpdates();
  return { onSubmit, getRouteName: () => navigation.getCurrentRoute()?.name };
}

it('submits typed numbers as numbers, and closes', async () => {
  const { onSubmit, getRouteName } = await renderForm();

  await typeInto('Seats', '120');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Main', seatCount: 120 });
  expect(getRouteName()).toBe('Other');
});

it.each([
  ['Name', ' '],
  ['Name', 'Annexe'],
  ['Seats', '501'],
  ['Seats', '1.5'],
])('refuses %s "%s"', async (label, text) => {
  const { onSubmit } = await renderForm();

  await typeInto(label, text);
  await pressButton('Save');

  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the input after a failed save', async () => {
  await renderForm(false);

  await typeInto('Name', 'Side');
  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Side');
});

it('asks before it discards input', async () => {
  const { getRouteName } = await renderForm();
  await typeInto('Name', 'Side');

  await pressButton('Back');
  expect(getRouteName()).toBe('Subject');
  await pressButton('Discard');

  expect(getRouteName()).toBe('Other');
});
