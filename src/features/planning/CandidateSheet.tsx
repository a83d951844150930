import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { EmptyState } from '../../components/EmptyState';
import { SearchBox } from '../../components/SearchBox';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { filterByQuery } from '../../lib/search';
import { joinDetails } from '../../lib/text';
import { useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { type Assignment, getAssignmentTitle } from './assignment';
import { CandidateRow } from './CandidateRow';
import { describeConflict } from './candidateTexts';
import { EligibilityButton } from './EligibilityButton';
import { NoCandidates } from './NoCandidates';
import { type Candidate, rankCandidates, suggestCandidate } from './ranking';
import type { Roster } from './Roster';

/** The lower rows render while the sheet slides in. */
const ROW_COUNT_WHILE_OPENING = 4;

interface CandidateSheetProps {
  roster: Roster;
  assignment: Assignment;
  /** Shown above the search box. */
  header?: ReactNode;
  /** Called after the user has confirmed any conflict. The sheet then calls `onClose`. */
  onSelect: (personId: string | null) => void;
  onClose: () => void;
}

/** The picker for parts and duties. */
export function CandidateSheet({
  roster,
  assignment,
  header,
  onSelect,
  onClose,
}: CandidateSheetProps): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const confirm = useConfirm();
  const people = useTable('people');
  const [query, setQuery] = useState('');
  const { ranking, suggestion } = useMemo(() => {
    const candidates = rankCandidates(roster, assignment);
    const others = candidates.filter(({ profile }) => profile.id !== assignment.personId);
    return { ranking: candidates, suggestion: suggestCandidate(roster, assignment, others) };
  }, [roster, assignment]);
  const getName = ({ profile }: Candidate): string => getPersonName(people, profile.id, locale);
  const matches = filterByQuery(ranking, query, getName);
  const partnerName = assignment.isStudentPart && getPersonName(people, assignment.partner?.personId, locale);
  const dateStyle = assignment.dates.length > 1 ? 'weekdayDayMonthShort' : 'weekdayDayMonth';
  const dates = assignment.dates.map(date => capitalizeText(formatDate(date, dateStyle)));

  function selectPerson(personId: string | null): void {
    if (personId !== assignment.personId) {
      onSelect(personId);
    }
    onClose();
  }

  async function selectCandidate(candidate: Candidate): Promise<void> {
    const { conflict, profile } = candidate;
    const isAccepted =
      !conflict ||
      profile.id === assignment.personId ||
      (await confirm({
        title: t(`planning.picker.confirm.${conflict.type}`, { name: getName(candidate) }),
        message: describeConflict(conflict, locale),
        confirmLabel: t('planning.picker.assignAnyway'),
      }));
    if (isAccepted) {
      selectPerson(profile.id);
    }
  }

  return (
    <Sheet
      title={getAssignmentTitle(assignment, t)}
      subtitle={joinDetails([...dates, ranking.length > 1 && t('planning.picker.order')])}
      onClose={onClose}
      hasList
      footer={
        assignment.personId && (
          <Button variant="text" label={t('planning.picker.leaveOpen')} onPress={() => selectPerson(null)} />
        )
      }
    >
      <VirtualList
        initialRowCount={ROW_COUNT_WHILE_OPENING}
        header={
          <>
            {header}
            {ranking.length > 0 && (
              <SearchBox
                label={t('planning.picker.search', { count: ranking.length })}
                initialValue={query}
                onChange={setQuery}
              />
            )}
            {partnerName ? (
              <Text variant="secondary" color="textMuted">
                {t('planning.picker.partnerFilter', { name: partnerName })}
              </Text>
            ) : null}
          </>
        }
        sections={[
          { items: matches.filter(({ conflict }) => !conflict) },
          { label: t('planning.picker.checkFirst'), items: matches.filter(({ conflict }) => conflict) },
        ]}
        getKey={({ profile }) => profile.id}
        renderItem={candidate => (
          <CandidateRow
            assignment={assignment}
            candidate={candidate}
            name={getName(candidate)}
            isSuggested={candidate === suggestion?.candidate}
            onPress={() => selectCandidate(candidate)}
          />
        )}
        footer={
          ranking.length > 0 && <EligibilityButton variant="text" eligibility={assignment.eligibility} />
        }
        emptyState={
          ranking.length > 0 ? (
            <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
          ) : (
            <NoCandidates roster={roster} assignment={assignment} />
          )
        }
      />
    </Sheet>
  );
}
