import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../i18n';
import type { Assignment } from './assignment';
import { EligibilityButton } from './EligibilityButton';
import type { Roster } from './Roster';

interface NoCandidatesProps {
  roster: Roster;
  assignment: Assignment;
}

/** The picker's empty state: nobody is eligible, or the assistant rule excludes everyone who is. */
export function NoCandidates({ roster, assignment: { eligibility } }: NoCandidatesProps): ReactElement {
  const { t } = useLocale();
  const reason = roster.listEligible(eligibility).length === 0 ? 'nobodyEligible' : 'noPartner';
  return (
    <EmptyState
      icon="people-outline"
      title={t(`planning.openReasons.${reason}`)}
      message={t('planning.picker.emptyHint', { eligibility: t(`people.eligibility.${eligibility}`) })}
    >
      <EligibilityButton eligibility={eligibility} />
    </EmptyState>
  );
}
