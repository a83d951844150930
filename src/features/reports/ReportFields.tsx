import type { ReactElement } from 'react';
import { Controller, useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FIELD_RULES } from '../../api/metadata';
import { RowCard } from '../../components/Card';
import { FieldError } from '../../components/form/FieldFrame';
import { checkRules } from '../../components/form/rules';
import { Input } from '../../components/Input';
import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { ParticipationChoice } from './ParticipationChoice';
import { StepperRow } from './StepperRow';
import type { ReportCategory } from './types';
import type { ReportFormValues } from './useReportForm';

const RULES = FIELD_RULES.ReportInput;

interface ReportFieldsProps {
  form: UseFormReturn<ReportFormValues>;
  category: ReportCategory;
  question: string;
}

export function ReportFields({ form, category, question }: ReportFieldsProps): ReactElement {
  const { t } = useLocale();
  const { field: participation, fieldState } = useController({
    control: form.control,
    name: 'participated',
    rules: { validate: value => value !== null || t('reports.form.chooseAnswer') },
  });
  const hasFigures = participation.value !== false;
  const isPioneer = category !== 'publisher';

  function renderStepper(name: 'studies' | 'hours' | 'creditHours', hint: string): ReactElement {
    return (
      <Controller
        key={name}
        control={form.control}
        name={name}
        rules={{ validate: value => checkRules(value, RULES[name], t) }}
        render={({ field, fieldState: { error } }) => (
          <StepperRow
            ref={field.ref}
            label={t(`reports.figures.${name}`)}
            hint={hint}
            maximum={RULES[name].maximum}
            value={field.value}
            error={error?.message}
            onChange={value => {
              field.onChange(value);
              // Studies and hours imply the answer.
              if (value && name !== 'creditHours') {
                participation.onChange(true);
              }
            }}
          />
        )}
      />
    );
  }

  return (
    <RowCard>
      <ParticipationChoice
        label={question}
        value={participation.value}
        onChange={participation.onChange}
        error={fieldState.error?.message}
      />
      {hasFigures && renderStepper('studies', t('reports.form.studiesHint'))}
      {hasFigures && isPioneer && renderStepper('hours', t(`reports.category.${category}`))}
      {isPioneer && renderStepper('creditHours', t('reports.form.creditHint'))}
      <CommentRow key="comment" form={form} />
    </RowCard>
  );
}

function CommentRow({ form }: Pick<ReportFieldsProps, 'form'>): ReactElement {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'comment',
    rules: { validate: value => checkRules(value, RULES.comment, t) },
  });
  return (
    <View style={styles.comment}>
      <Input
        variant="body"
        multiline
        aria-label={t('reports.form.comment')}
        placeholder={t('reports.form.comment')}
        value={field.value}
        onChangeText={field.onChange}
        style={styles.input}
      />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
  input: { minHeight: 48, paddingHorizontal: 0, paddingTop: SPACING.md },
});
