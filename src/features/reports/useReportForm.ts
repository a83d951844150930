import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSubmitFormMutation } from '../../store/hooks';
import type { Tables } from '../../sync/tables';
import { getReportCategory } from './pioneers';
import { findReport } from './reportIndex';
import { buildReportPayload, fileLateReport, submitReport } from './reportMutations';
import type { ReportCategory } from './types';

export interface ReportFormValues {
  participated: boolean | null;
  studies: number | null;
  hours: number | null;
  creditHours: number | null;
  comment: string;
}

interface ReportForm {
  form: UseFormReturn<ReportFormValues>;
  category: ReportCategory;
  saveReport: (values: ReportFormValues) => Promise<boolean>;
}

/** The form keeps the values that it opened with, so the caller keys it by person and month. */
export function useReportForm(tables: Tables, personId: string, month: string, isLate = false): ReportForm {
  const submitMutation = useSubmitFormMutation();
  const report = findReport(tables, personId, month);
  const category = getReportCategory(tables, personId, month);
  const {
    participated = null,
    studies = null,
    hours = null,
    creditHours = null,
    comment = '',
  } = report ?? {};
  const form = useForm<ReportFormValues>({
    defaultValues: { participated, studies, hours, creditHours, comment },
    mode: 'onChange',
  });

  function saveReport(values: ReportFormValues): Promise<boolean> {
    const isPioneer = category !== 'publisher';
    const getFigure = (name: 'studies' | 'hours'): number => (values.participated ? (values[name] ?? 0) : 0);
    const input = {
      personId,
      month,
      participated: values.participated === true,
      studies: getFigure('studies'),
      hours: isPioneer ? getFigure('hours') : null,
      creditHours: (isPioneer && values.creditHours) || null,
      comment: values.comment.trim(),
    };
    return submitMutation(isLate ? fileLateReport : submitReport, buildReportPayload(input, report?.id));
  }

  return { form, category, saveReport };
}
