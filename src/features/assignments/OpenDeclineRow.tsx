import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useTable } from '../../store/hooks';
import { SPACING, useIsLargeText } from '../../theme';
import { getPersonName } from '../people/selectors';
import { AssignmentRow } from './AssignmentRow';
import { hasSingleAssignee } from './declines';
import type { OpenDecline } from './selectors';

/** A declined assignment, with the person, their reason, and the button that resolves it. */
export function OpenDeclineRow({
  decline,
  assignment,
  onResolve,
}: OpenDecline & { onResolve: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isLargeText = useIsLargeText();
  const name = getPersonName(useTable('people'), decline.personId, locale);
  const label = t(
    hasSingleAssignee(assignment) ? 'assignments.declines.replace' : 'assignments.declines.resolve',
  );
  return (
    <>
      <AssignmentRow assignment={assignment} />
      <Stack style={styles.details}>
        <Row>
          {!isLargeText && <Avatar name={name} size={42} />}
          <Stack fill gap="none">
            <Text variant="bodyStrong" color="warning">
              {t('assignments.declines.person', { name })}
            </Text>
            {decline.reason ? <Text variant="secondary">{decline.reason}</Text> : null}
          </Stack>
        </Row>
        <Button
          variant="outline"
          isCompact
          label={label}
          accessibilityLabel={joinDetails([label, name, locale.formatDate(assignment.date, 'dayMonth')])}
          onPress={onResolve}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 14 },
});
