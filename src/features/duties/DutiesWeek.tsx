import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import type { Duty } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/Headings';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { groupBy } from '../../lib/collections';
import { getWeekStart } from '../../lib/dates';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { useAppSelector, useHasRight, useSubmitMutation } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { useProposalReview } from '../planning/useProposalReview';
import { CardStack } from '../schedules/CardStack';
import { DutyAssigneePicker } from './DutyAssigneePicker';
import { createOccurrenceLister } from './dutyDates';
import { DutyPlanSheet } from './DutyPlanSheet';
import { DutyRow } from './DutyRow';
import { type DutyType, isDutyOpen, listWeekDuties } from './dutyTypes';
import { createDuties } from './mutations';
import { buildMissingDuties } from './templates';

const ICONS: Record<DutyType, IconName> = {
  attendant: 'hand-left',
  sound: 'volume-high',
  microphone: 'mic',
  platform: 'easel',
  video: 'videocam',
  cleaning: 'water',
};

/** The Duties tab of the Schedules screen. */
export function DutiesWeek({ weekStart }: { weekStart: string }): ReactElement {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const canEdit = useHasRight('duties');
  const tables = useAppSelector(selectTables);
  const isPast = weekStart < getWeekStart(useAppSelector(selectToday));
  const submitMutation = useSubmitMutation();
  const review = useProposalReview();
  const [pickedDutyId, setPickedDutyId] = useState<string>();
  const [isPlanning, setIsPlanning] = useState(false);
  const listOccurrences = useMemo(() => createOccurrenceLister(tables), [tables]);
  const storedDuties = listWeekDuties(tables.duties, weekStart);
  const duties = storedDuties.filter(duty => listOccurrences(duty).length > 0);
  const hasOpenDuty = duties.some(isDutyOpen);
  const isHidden = (duty: Duty): boolean => listOccurrences(duty).some(({ isPublished }) => !isPublished);

  function describeDates(duty: Duty): string {
    const dates = listOccurrences(duty).map(({ date, time }) =>
      duty.date
        ? `${formatDate(date, 'weekdayDayMonthShort')}, ${time}`
        : formatDate(date, 'weekdayDayMonthShort'),
    );
    // A narrow row wraps between dates, not within one.
    return joinDetails(dates.map(date => preventLineBreaks(capitalizeText(date))));
  }

  function renderAutoAssignButton(variant: 'outline' | 'text'): ReactElement | null {
    return isPast ? null : (
      <Button
        variant={variant}
        icon="sparkles-outline"
        label={t('planning.auto.title')}
        isLoading={review.isRunning}
        onPress={() => setIsPlanning(true)}
      />
    );
  }

  return (
    <Stack>
      {storedDuties.length === 0 && (
        <EmptyState
          icon="clipboard-outline"
          title={t('duties.empty.title')}
          message={t(canEdit ? 'duties.empty.elder' : 'duties.empty.publisher')}
        >
          {canEdit && (
            <Stack gap="sm">
              <Button
                label={t('duties.start')}
                onPress={() =>
                  submitMutation(createDuties, { duties: buildMissingDuties(tables, [weekStart]) })
                }
              />
              {renderAutoAssignButton('outline')}
            </Stack>
          )}
        </EmptyState>
      )}
      {canEdit && hasOpenDuty && renderAutoAssignButton('outline')}
      {duties.length < storedDuties.length && (
        <Banner icon="calendar-clear-outline" color="accent" message={t('duties.noMeeting')} />
      )}
      <CardStack
        items={[...groupBy(duties, ({ type }) => type)]}
        getKey={([type]) => type}
        renderItem={([type, typeDuties]) => (
          <>
            <SectionLabel icon={ICONS[type]} label={t(`duties.headings.${type}`)} />
            <RowCard>
              {typeDuties.map(duty => (
                <DutyRow
                  key={duty.id}
                  duty={duty}
                  subtitle={describeDates(duty)}
                  onAssign={canEdit ? () => setPickedDutyId(duty.id) : undefined}
                />
              ))}
            </RowCard>
          </>
        )}
      />
      {canEdit && duties.some(isHidden) && (
        <Banner icon="eye-off-outline" color="accent" message={t('duties.hiddenHint')} />
      )}
      {canEdit && storedDuties.length > 0 && (
        <ButtonRow>
          <Button
            variant="text"
            icon="add"
            label={t('duties.add')}
            onPress={() => navigation.navigate('DutyForm', { weekStart })}
          />
          {!hasOpenDuty && renderAutoAssignButton('text')}
        </ButtonRow>
      )}
      {pickedDutyId && (
        <DutyAssigneePicker dutyId={pickedDutyId} onClose={() => setPickedDutyId(undefined)} />
      )}
      {isPlanning && (
        <DutyPlanSheet
          weekStart={weekStart}
          onSubmit={review.startPlan}
          onClose={() => setIsPlanning(false)}
        />
      )}
      {review.sheet}
    </Stack>
  );
}
