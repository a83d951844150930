import type { ReactElement } from 'react';
import {
  Controller,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { useLocale } from '../../i18n';
import { RowCard } from '../Card';
import { SwitchRow } from '../ChoiceRows';
import type { Option } from '../OptionSheet';
import { FocusTarget } from './FocusTarget';
import { ChipsField, DateTimeField, SelectField } from './PickerFields';
import { checkRules, type FieldRules } from './rules';
import { type InputOptions, NumberField, TextField } from './TextField';

export type FieldDefinition<Values extends FieldValues> = {
  name: Path<Values>;
  label: string;
  hint?: string;
  rules?: FieldRules;
  /** A rule that involves other fields. Returns the error message, if any. */
  validate?: (values: Values) => string | undefined;
} & (
  | { kind: 'text' | 'number'; input?: InputOptions }
  | { kind: 'select' | 'chips'; options: Option<unknown>[] }
  | { kind: 'date' | 'time'; initialValue?: string; isClearable?: boolean }
  | { kind: 'switch' }
);

interface FormFieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** `false` entries are skipped, so that a field can be conditional. */
  fields: (FieldDefinition<Values> | false)[];
}

/** Renders and validates declared fields. The return key moves on to the next typed field. */
export function FormFields<Values extends FieldValues>({
  form,
  fields,
}: FormFieldsProps<Values>): ReactElement {
  const { t } = useLocale();
  const definitions = fields.filter(definition => definition !== false);

  function renderField(
    definition: FieldDefinition<Values>,
    field: ControllerRenderProps<Values>,
    error?: string,
  ): ReactElement {
    const common = {
      label: definition.label,
      hint: definition.hint,
      value: field.value,
      onChange: field.onChange,
      error,
    };
    switch (definition.kind) {
      case 'text':
      case 'number': {
        const Input = definition.kind === 'text' ? TextField : NumberField;
        const next = definitions[definitions.indexOf(definition) + 1];
        const returnKey: InputOptions | false = !definition.input?.multiline &&
          (next?.kind === 'text' || next?.kind === 'number') && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => form.setFocus(next.name),
          };
        return <Input {...common} ref={field.ref} {...returnKey} {...definition.input} />;
      }
      case 'select':
        return (
          <FocusTarget ref={field.ref}>
            <SelectField {...common} options={definition.options} />
          </FocusTarget>
        );
      case 'chips':
        return (
          <FocusTarget ref={field.ref}>
            <ChipsField {...common} options={definition.options} />
          </FocusTarget>
        );
      case 'date':
      case 'time':
        return (
          <FocusTarget ref={field.ref}>
            <DateTimeField
              {...common}
              mode={definition.kind}
              initialValue={definition.initialValue}
              isClearable={definition.isClearable}
            />
          </FocusTarget>
        );
      case 'switch':
        return (
          <RowCard>
            <SwitchRow
              title={definition.label}
              subtitle={definition.hint}
              isChecked={field.value}
              onChange={field.onChange}
            />
          </RowCard>
        );
    }
  }

  return (
    <>
      {definitions.map(definition => (
        <Controller
          key={definition.name}
          control={form.control}
          name={definition.name}
          rules={{
            validate: (value, values) =>
              checkRules(value, definition.rules ?? {}, t) ?? definition.validate?.(values),
          }}
          render={({ field, fieldState }) => renderField(definition, field, fieldState.error?.message)}
        />
      ))}
    </>
  );
}
