import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { useAppSelector, useIsWaiting } from '../../store/hooks';
import { SPACING } from '../../theme';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import type { Assignment } from './personAssignments';
import { selectMyDecline } from './selectors';

/** Marks an assignment that the viewer has declined. Renders nothing otherwise. */
export function DeclineStatus({ assignment }: { assignment: Assignment }): ReactElement | null {
  const { t } = useLocale();
  const decline = useAppSelector(state => selectMyDecline(state, assignment));
  const isWaiting = useIsWaiting(decline?.id);
  if (!decline) {
    return null;
  }
  return (
    <Row wrap gap="xs" style={styles.badges}>
      <Badge
        icon="close-circle-outline"
        color="warning"
        label={t(isWaiting ? 'assignments.decline.action' : 'assignments.decline.sent')}
      />
      <WaitingBadge recordId={decline.id} />
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: SPACING.xs } });
