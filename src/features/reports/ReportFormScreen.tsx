import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useConfirmDiscard } from '../../components/form/useDiscardPrompt';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { joinDetails } from '../../lib/text';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { findRecord, type Tables } from '../../sync/tables';
import { getPersonName, selectSortedPeople } from '../people/selectors';
import { describeOrigin, formatMonthTitle } from './describeReport';
import { filterByGroup } from './groupProgress';
import { HistoryState } from './HistoryState';
import { getCountedMonth } from './months';
import { findNextMissingPerson, getEntryMode, listReporters } from './reporters';
import { ReportFields } from './ReportFields';
import { findReport } from './reportIndex';
import { type ReportFormValues, useReportForm } from './useReportForm';
import { useReportTables } from './useReportTables';

type ReportFormParams = {
  personId: string;
  month: string;
  /** If given, saving a missing report moves on to the next missing one of these people. */
  groupKey?: string;
  /** The person whose report was saved just before this one opened. */
  savedName?: string;
};

/** An elder enters or corrects another person's report. */
export function ReportFormScreen({ route: { params } }: StaticScreenProps<ReportFormParams>): ReactElement {
  const source = useReportTables(params.month);
  if (!findRecord(source.tables.people, params.personId)) {
    return <UnavailableScreen reason="missing" />;
  }
  if (!source.isComplete) {
    return (
      <Screen>
        <HistoryState source={source} />
      </Screen>
    );
  }
  return <ReportEntry key={params.personId} tables={source.tables} {...params} />;
}

function ReportEntry({
  tables,
  personId,
  month,
  groupKey,
  savedName,
}: ReportFormParams & { tables: Tables }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const isLate = getEntryMode(tables, personId, month, useAppSelector(selectToday)) === 'late';
  const { form, category, saveReport } = useReportForm(tables, personId, month, isLate);
  const [report] = useState(() => findReport(tables, personId, month));
  const name = getPersonName(tables.people, personId, locale);
  const nextPerson =
    groupKey && !report
      ? findNextMissingPerson(listReporters(tables, month, filterByGroup(people, groupKey)), personId)
      : undefined;

  function showNextPerson({ isSaved }: { isSaved: boolean }): void {
    navigation.dispatch(
      CommonActions.setParams({ personId: nextPerson?.id, savedName: isSaved ? name : undefined }),
    );
  }

  async function saveAndContinue(values: ReportFormValues): Promise<boolean> {
    if (!(await saveReport(values))) {
      return false;
    }
    if (nextPerson) {
      // A toast would cover the next person's name.
      showNextPerson({ isSaved: true });
    } else {
      showToast(t('reports.entry.saved', { name }));
    }
    return !nextPerson;
  }

  async function skipPerson(): Promise<void> {
    if (!form.formState.isDirty || (await confirmDiscard())) {
      showNextPerson({ isSaved: false });
    }
  }

  return (
    <FormScreen
      form={form}
      title={name}
      subtitle={joinDetails([
        formatMonthTitle(month, locale),
        report && describeOrigin(report, tables.people, locale),
      ])}
      submitLabel={t(nextPerson ? 'reports.entry.saveAndNext' : 'common.save')}
      onSubmit={saveAndContinue}
    >
      {savedName ? (
        <Banner
          icon="checkmark-circle"
          color="success"
          message={t('reports.entry.saved', { name: savedName })}
        />
      ) : null}
      {isLate && (
        <Banner
          icon="time-outline"
          message={t('reports.late.explanation', {
            month: locale.formatMonth(report?.countedMonth ?? getCountedMonth(tables, month)),
          })}
        />
      )}
      <ReportFields form={form} category={category} question={t('reports.form.sharedInMinistry')} />
      {category === 'publisher' && (
        <Button
          variant="text"
          icon="ribbon-outline"
          label={t('reports.entry.enrol')}
          onPress={() => navigation.navigate('EnrolmentForm', { personId, month })}
        />
      )}
      {nextPerson && (
        <Button
          variant="text"
          icon="play-skip-forward-outline"
          label={t('reports.entry.skip', { name: getFullName(nextPerson) })}
          onPress={skipPerson}
        />
      )}
    </FormScreen>
  );
}
