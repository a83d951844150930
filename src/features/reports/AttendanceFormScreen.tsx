import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { MeetingKind } from '../../api/types';
import { useConfirm } from '../../components/confirm';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { deriveId } from '../../lib/ids';
import { useSubmitFormMutation } from '../../store/hooks';
import { getCongregation } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { HistoryState } from './HistoryState';
import { deleteAttendance, saveAttendance } from './mutations';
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
      <FormFields
        form={form}
        fields={[
          {
            kind: 'number',
            name: 'inPerson',
            label: t('reports.attendance.inPerson'),
            rules: { ...RULES.inPerson, isRequired: true },
            input: { autoFocus: !count },
          },
          {
            kind: 'number',
            name: 'online',
            label: t('reports.attendance.online'),
            rules: RULES.online,
          },
        ]}
      />
    </FormScreen>
  );
}
