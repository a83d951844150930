import type { ReactElement } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { useLocale } from '../../i18n';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen, type ScreenProps } from '../Screen';
import { FieldError } from './FieldFrame';
import { useDiscardPrompt } from './useDiscardPrompt';

interface FormScreenProps<Values extends FieldValues> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'children'
> {
  form: UseFormReturn<Values>;
  submitLabel?: string;
  /** Receives valid values. The screen closes if it resolves to true. */
  onSubmit: (values: Values) => Promise<boolean>;
  /** Shown in the top corner. The screen closes if it resolves to true. */
  deleteAction?: { label: string; onDelete: () => Promise<boolean> };
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  deleteAction,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useLocale();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const closeScreen = useDiscardPrompt(isDirty);

  async function closeAfter(result: Promise<boolean>): Promise<void> {
    if (await result) {
      closeScreen();
    }
  }

  return (
    <Screen
      {...screenProps}
      canRefresh={false}
      actions={
        deleteAction && (
          <IconButton
            icon="trash-outline"
            color="primaryText"
            label={deleteAction.label}
            onPress={() => closeAfter(deleteAction.onDelete())}
          />
        )
      }
      footer={
        <>
          {Object.keys(errors).length > 0 && <FieldError message={t('common.validation.summary')} />}
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(values => closeAfter(onSubmit(values)))}
          />
        </>
      }
    />
  );
}
