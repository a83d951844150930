import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectViewerId } from '../../store/selectors';
import { isUnsent } from '../../sync/MutationQueue';
import { findLock } from './months';
import { selectOwnQueuedReports } from './queuedReports';
import { isReportExpected } from './reporters';
import { ReportFields } from './ReportFields';
import { findReport } from './reportIndex';
import { ReportSummaryCard } from './ReportSummaryCard';
import { type ReportFormValues, useReportForm } from './useReportForm';

/** The viewer's report for one month: its form, or what was sent. */
export function MyMonthReport({ month }: { month: string }): ReactElement | null {
  const { t, formatMonth } = useLocale();
  const tables = useAppSelector(selectTables);
  const viewerId = useAppSelector(selectViewerId);
  const queuedReports = useAppSelector(selectOwnQueuedReports).filter(({ values }) => values.month === month);
  const isWaiting = queuedReports.some(({ mutation }) => isUnsent(mutation));
  // Also true once an empty form has input, so that a sync cannot replace it.
  const [isEditing, setIsEditing] = useState(false);
  const report = findReport(tables, viewerId, month);
  const isLocked = Boolean(findLock(tables, month) ?? (report && findLock(tables, report.countedMonth)));
  const isExpected = isReportExpected(tables, viewerId, month);

  if (isEditing || (!report && !isLocked && isExpected)) {
    return <MyReportForm month={month} isLocked={isLocked} onEditingChange={setIsEditing} />;
  }
  if (!report && queuedReports.length > 0) {
    // The refused report's own card gives the reason.
    return null;
  }
  if (!report) {
    const reason = isExpected ? 'missed' : 'notExpected';
    return (
      <EmptyState
        icon={isExpected ? 'lock-closed' : 'document-text'}
        title={t(`reports.mine.${reason}Title`, { month: formatMonth(month, 'month') })}
        message={t(`reports.mine.${reason}Message`)}
      />
    );
  }
  const storedStatus = isLocked ? 'locked' : 'sent';
  return (
    <>
      <ReportSummaryCard report={report} status={isWaiting ? 'waiting' : storedStatus} />
      {isLocked && <Banner icon="lock-closed" color="textMuted" message={t('reports.mine.lockedHint')} />}
      {!isLocked && isExpected && (
        <Button
          variant="outline"
          icon="create-outline"
          label={t('reports.mine.edit')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </>
  );
}

interface MyReportFormProps {
  month: string;
  isLocked: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

function MyReportForm({ month, isLocked, onEditingChange }: MyReportFormProps): ReactElement {
  const { t, formatMonth } = useLocale();
  const tables = useAppSelector(selectTables);
  const viewerId = useAppSelector(selectViewerId);
  const { form, category, saveReport } = useReportForm(tables, viewerId, month);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const canCancel = isLocked || findReport(tables, viewerId, month) !== undefined;

  useEffect(() => {
    if (isDirty) {
      onEditingChange(true);
    }
  }, [isDirty, onEditingChange]);

  async function sendReport(values: ReportFormValues): Promise<void> {
    if (await saveReport(values)) {
      onEditingChange(false);
      showToast(t('reports.mine.saved'));
    }
  }

  return (
    <>
      <ReportFields form={form} category={category} question={t('reports.form.ownQuestion')} />
      {isLocked && <Banner icon="lock-closed" message={t('reports.mine.lockedMeanwhile')} />}
      <Button
        label={t('reports.mine.send', { month: formatMonth(month, 'month') })}
        isDisabled={isLocked}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(sendReport)}
      />
      {canCancel && (
        <Button variant="text" label={t('common.cancel')} onPress={() => onEditingChange(false)} />
      )}
    </>
  );
}
