import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import type { Assignment } from './assignment';
import { describeWarning, describeConflict, describeLastUse } from './candidateTexts';
import type { Candidate } from './ranking';
import type { Conflict } from './rules';

function ConflictBadge({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useLocale();
  return (
    <Badge
      label={t(`planning.conflicts.${conflict.type}`)}
      color={conflict.type === 'away' ? 'primaryText' : 'warning'}
    />
  );
}

interface CandidateRowProps {
  assignment: Assignment;
  candidate: Candidate;
  name: string;
  isSuggested: boolean;
  onPress: () => void;
}

export function CandidateRow({
  assignment,
  candidate,
  name,
  isSuggested,
  onPress,
}: CandidateRowProps): ReactElement {
  const locale = useLocale();
  const { conflict, profile } = candidate;
  const isCurrent = profile.id === assignment.personId;
  const warning = !conflict && describeWarning(assignment, candidate, locale);
  return (
    <ListRow
      hasAvatar
      title={name}
      subtitle={
        conflict ? describeConflict(conflict, locale) : describeLastUse(assignment, candidate, locale)
      }
      trailing={
        conflict ? (
          <ConflictBadge conflict={conflict} />
        ) : (
          isSuggested && <Badge color="success" label={locale.t('planning.picker.suggested')} />
        )
      }
      accessory={isCurrent ? <Icon name="checkmark" /> : null}
      isHighlighted={isCurrent}
      onPress={onPress}
    >
      {warning ? (
        <Text variant="secondary" color="warning">
          {warning}
        </Text>
      ) : null}
    </ListRow>
  );
}
