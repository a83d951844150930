import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { Schemas } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { addMonths, getMonth } from '../../lib/dates';
import { generateId } from '../../lib/ids';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { formatMonthTitle } from './describeReport';
import { HISTORY_YEAR_COUNT, listMonthsUntil } from './months';
import { deleteEnrolment, saveEnrolment } from './mutations';
import { DEFAULT_MONTHLY_GOALS, doRangesOverlap, listEnrolments, PIONEER_CATEGORIES } from './pioneers';

type EnrolmentInput = Schemas['EnrolmentInput'];

type EnrolmentFormParams = {
  personId: string;
  enrolmentId?: string;
  /** The month that a new enrolment starts with. The default is the current month. */
  month?: string;
};

const FUTURE_MONTH_COUNT = 6;

export function EnrolmentFormScreen({ route }: StaticScreenProps<EnrolmentFormParams>): ReactElement {
  const { personId, enrolmentId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const submitMutation = useSubmitFormMutation();
  const tables = useAppSelector(selectTables);
  const currentMonth = getMonth(useAppSelector(selectToday));
  const {
    category = 'auxiliary',
    startMonth = route.params.month ?? currentMonth,
    endMonth = startMonth,
    monthlyGoal = DEFAULT_MONTHLY_GOALS.auxiliary,
  } = findRecord(tables.pioneerEnrolments, enrolmentId) ?? {};
  const form = useForm<EnrolmentInput>({
    defaultValues: { personId, category, startMonth, endMonth, monthlyGoal },
  });
  const chosenStartMonth = useWatch({ control: form.control, name: 'startMonth' });
  const recentMonths = listMonthsUntil(addMonths(currentMonth, FUTURE_MONTH_COUNT), HISTORY_YEAR_COUNT * 12);
  // The months of an old enrolment can precede `recentMonths`.
  const monthOptions = [...new Set([startMonth, endMonth ?? startMonth, ...recentMonths])]
    .sort()
    .map(value => ({ value, label: formatMonthTitle(value, locale) }));

  // A category brings its usual goal and, in a new enrolment, its usual duration: one month, or continuous.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name === 'category') {
            form.setValue('monthlyGoal', DEFAULT_MONTHLY_GOALS[values.category]);
          }
          if (!enrolmentId && (name === 'category' || (name === 'startMonth' && values.endMonth !== null))) {
            form.setValue('endMonth', values.category === 'auxiliary' ? values.startMonth : null);
          }
        },
      }),
    [form, enrolmentId],
  );

  function validatePeriod(values: EnrolmentInput): string | undefined {
    if (values.endMonth !== null && values.endMonth < values.startMonth) {
      return t('reports.enrolments.endBeforeStart');
    }
    const hasOverlap = listEnrolments(tables, personId).some(
      other => other.id !== enrolmentId && doRangesOverlap(other, values),
    );
    return hasOverlap ? t('reports.errors.enrolment_overlap') : undefined;
  }

  async function confirmDeletion(id: string): Promise<boolean> {
    const question = {
      title: t('reports.enrolments.deleteQuestion'),
      message: t('reports.enrolments.deleteExplanation'),
      confirmLabel: t('common.delete'),
    };
    return (await confirm(question)) && submitMutation(deleteEnrolment, { id, personId });
  }

  return (
    <FormScreen
      form={form}
      title={t('reports.enrolments.title')}
      subtitle={getPersonName(tables.people, personId, locale)}
      onSubmit={values => submitMutation(saveEnrolment, { id: enrolmentId ?? generateId(), values })}
      deleteAction={
        enrolmentId
          ? { label: t('reports.enrolments.delete'), onDelete: () => confirmDeletion(enrolmentId) }
          : undefined
      }
    >
      <FormFields
        form={form}
        fields={[
          {
            kind: 'select',
            name: 'category',
            label: t('reports.columns.category'),
            options: PIONEER_CATEGORIES.map(value => ({ value, label: t(`reports.category.${value}`) })),
          },
          {
            kind: 'select',
            name: 'startMonth',
            label: t('reports.enrolments.startMonth'),
            options: [...monthOptions].reverse(),
          },
          {
            kind: 'select',
            name: 'endMonth',
            label: t('reports.enrolments.endMonth'),
            options: [
              { value: null, label: t('reports.enrolments.continuous') },
              ...monthOptions.filter(({ value }) => value >= chosenStartMonth),
            ],
            validate: validatePeriod,
          },
          {
            kind: 'number',
            name: 'monthlyGoal',
            label: t('reports.enrolments.monthlyGoal'),
            rules: { ...FIELD_RULES.EnrolmentInput.monthlyGoal, isRequired: true },
          },
        ]}
      />
      <Text variant="secondary" color="textMuted">
        {t('reports.enrolments.lockedHint')}
      </Text>
    </FormScreen>
  );
}
