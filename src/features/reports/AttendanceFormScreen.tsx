import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { MeetingKind } from '../../api/types';
import { RowCard } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { FormScreen } from '../../components/form/FormScreen';
import { checkRules } from '../../components/form/rules';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { sumBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import { useSubmitFormMutation } from '../../store/hooks';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { HistoryState } from './HistoryState';
import { deleteAttendance, saveAttendance } from './mutations';
import { StepperRow } from './StepperRow';
import type { AttendanceCount } from './types';
import { useReportTables } from './useReportTables';

const RULES = FIELD_RULES.AttendanceInput;

type AttendanceFormParams = {
  date: string;
  kind: MeetingKind;
};

interface AttendanceFormValues {
  inPerson: number | null;
  online: number | null;
}

export function AttendanceFormScreen({
  route: { params },
}: StaticScreenProps<AttendanceFormParams>): ReactElement {
  const source = useReportTables(getMonth(params.date));
  return source.isComplete ? (
    <AttendanceForm tables={source.tables} {...params} />
  ) : (
    <Screen>
      <HistoryState source={source} />
    </Screen>
  );
}

function AttendanceForm({ tables, date, kind }: AttendanceFormParams & { tables: Tables }): ReactElement {
  const { t, formatDate } = useLocale();
  const confirm = useConfirm();
  const submitMutation = useSubmitFormMutation();
  const count = Object.values(tables.attendanceCounts).find(
    other => other.date === date && other.kind === kind,
  );
  const form = useForm<AttendanceFormValues>({
    defaultValues: { inPerson: count?.inPerson ?? null, online: count?.online ?? null },
  });

  const figures = useWatch({ control: form.control, name: ['inPerson', 'online'] });

  function renderStepper(name: keyof AttendanceFormValues): ReactElement {
    const isRequired = name === 'inPerson';
    return (
      <Controller
        control={form.control}
        name={name}
        rules={{ validate: value => checkRules(value, { ...RULES[name], isRequired }, t) }}
        render={({ field, fieldState }) => (
          <StepperRow
            ref={field.ref}
            label={t(`reports.attendance.${name}`)}
            maximum={RULES[name].maximum}
            autoFocus={isRequired && !count}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    );
  }

  function saveCount({ inPerson, online }: AttendanceFormValues): Promise<boolean> {
    const id = count?.id ?? deriveId(getCongregation(tables).id, `attendance:${date}:${kind}`);
    return submitMutation(saveAttendance, { id, date, kind, inPerson: inPerson ?? 0, online: online ?? 0 });
  }

  async function confirmDeletion(deletedCount: AttendanceCount): Promise<boolean> {
    const question = {
      title: t('reports.attendance.deleteQuestion'),
      message: t('reports.attendance.deleteExplanation'),
      confirmLabel: t('common.delete'),
    };
    return (await confirm(question)) && submitMutation(deleteAttendance, deletedCount);
  }

  return (
    <FormScreen
      form={form}
      title={t('reports.attendance.title')}
      subtitle={`${t(`reports.attendance.${kind}`)} · ${formatDate(date, 'full')}`}
      onSubmit={saveCount}
      deleteAction={
        count && { label: t('reports.attendance.delete'), onDelete: () => confirmDeletion(count) }
      }
    >
      <RowCard>
        {renderStepper('inPerson')}
        {renderStepper('online')}
      </RowCard>
      <RowCard>
        <ListRow
          icon="people-outline"
          title={t('reports.columns.total')}
          accessory={<Text variant="figure">{sumBy(figures, figure => figure ?? 0)}</Text>}
        />
      </RowCard>
    </FormScreen>
  );
}
