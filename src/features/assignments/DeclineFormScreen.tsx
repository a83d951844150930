import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import { RowCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { ListRow } from '../../components/ListRow';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectTables, selectViewerId } from '../../store/selectors';
import { deriveAssignmentId } from './declines';
import { describeAssignment } from './describeAssignment';
import { declineAssignment } from './mutations';
import { selectMyAssignments } from './selectors';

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

  if (!assignment) {
    return <UnavailableScreen reason="missing" />;
  }
  const { targetType, targetId, date } = assignment;
  const { title, timeText, details } = describeAssignment(assignment, locale, tables);
  const id = deriveAssignmentId(viewerId, assignment);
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
            input: { multiline: true },
          },
        ]}
      />
    </FormScreen>
  );
}
