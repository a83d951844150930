import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FIELD_RULES } from '../../api/metadata';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTile } from '../../components/DateTile';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectTables, selectViewerId } from '../../store/selectors';
import { SPACING } from '../../theme';
import { deriveAssignmentId } from './declines';
import { describeAssignment } from './describeAssignment';
import { declineAssignment } from './mutations';
import { selectMyAssignments } from './selectors';

const SUGGESTED_REASONS = ['ill', 'away', 'work', 'family'] as const;

export function DeclineFormScreen({ route }: StaticScreenProps<{ assignmentKey: string }>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const tables = useAppSelector(selectTables);
  const viewerId = useAppSelector(selectViewerId);
  const assignment = useAppSelector(selectMyAssignments).find(
    ({ key }) => key === route.params.assignmentKey,
  );
  const form = useForm({ defaultValues: { reason: '' } });
  const currentReason = useWatch({ control: form.control, name: 'reason' });

  if (!assignment) {
    return <UnavailableScreen reason="missing" />;
  }
  const { targetType, targetId, date } = assignment;
  const { title, timeText, details } = describeAssignment(assignment, locale, tables);
  const id = deriveAssignmentId(viewerId, assignment);
  const reasons = SUGGESTED_REASONS.map(name => t(`assignments.decline.reasons.${name}`));
  // A suggestion replaces the text, so none is offered once the user has typed their own.
  const suggestions = currentReason === '' || reasons.includes(currentReason) ? reasons : [];
  return (
    <FormScreen
      form={form}
      title={t('assignments.decline.action')}
      subtitle={t('assignments.decline.explanation')}
      submitLabel={t('assignments.decline.submit')}
      onSubmit={({ reason }) =>
        submitMutation(declineAssignment, { id, targetType, targetId, date, reason: reason.trim() })
      }
    >
      <RowCard>
        <ListRow
          leading={<DateTile date={date} />}
          title={title}
          subtitle={joinDetails([timeText, details])}
        />
      </RowCard>
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'reason',
            label: t('assignments.decline.reason'),
            hint: t('assignments.decline.reasonHint'),
            rules: FIELD_RULES.DeclineInput.reason,
            input: { multiline: true, placeholder: t('assignments.decline.reasonPlaceholder') },
          },
        ]}
      />
      <Row wrap gap="none" style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === currentReason}
            onPress={() => form.setValue('reason', suggestion, { shouldDirty: true })}
          />
        ))}
      </Row>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ suggestions: { columnGap: SPACING.sm } });
