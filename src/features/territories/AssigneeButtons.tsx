import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormFields } from '../../components/form/FormFields';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useIsNarrow } from '../../theme';
import { recordTerritoryEvent } from './mutations';
import type { Territory } from './types';
import { useEventDateRule } from './useEventDateRule';

type AssigneeAction = 'worked' | 'returned';

interface AssigneeButtonsProps {
  territory: Territory;
  onReturned?: () => void;
}

/** What the assignee, or an elder on their behalf, does with a territory. */
export function AssigneeButtons({ territory, onReturned }: AssigneeButtonsProps): ReactElement {
  const { t } = useLocale();
  // Without icons, the German labels fit side by side at 320 points.
  const hasIcons = !useIsNarrow();
  const [action, setAction] = useState<AssigneeAction>();
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon={hasIcons ? 'checkmark' : undefined}
          label={t('territories.actions.worked')}
          onPress={() => setAction('worked')}
        />
        <Button
          icon={hasIcons ? 'return-down-back' : undefined}
          label={t('territories.actions.returned')}
          onPress={() => setAction('returned')}
        />
      </ButtonRow>
      {action && territory.assigneeId && (
        <EventSheet
          territory={territory}
          personId={territory.assigneeId}
          action={action}
          onReturned={onReturned}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

interface EventSheetProps extends AssigneeButtonsProps {
  personId: string;
  action: AssigneeAction;
  onClose: () => void;
}

function EventSheet({ territory, personId, action, onReturned, onClose }: EventSheetProps): ReactElement {
  const { t } = useLocale();
  const { id, number, name, assignedAt, lastWorkedAt } = territory;
  const submitMutation = useSubmitFormMutation();
  const checkDate = useEventDateRule(id);
  const today = useAppSelector(selectToday);
  const isAlreadyWorked = Boolean(lastWorkedAt && assignedAt && lastWorkedAt >= assignedAt);
  const form = useForm({ defaultValues: { at: today, isWorked: !isAlreadyWorked } });

  const saveEvent = form.handleSubmit(async ({ at, isWorked }) => {
    const values = { id: generateId(), personId, at };
    const event = action === 'worked' ? { ...values, action } : { ...values, action, isWorked };
    if (await submitMutation(recordTerritoryEvent, { id, number, event })) {
      onClose();
      showToast(t(`territories.saved.${action}`, { number }));
      if (action === 'returned') {
        onReturned?.();
      }
    }
  });

  return (
    <Sheet
      title={t(`territories.sheetTitles.${action}`, { number })}
      subtitle={name}
      onClose={onClose}
      footer={
        <Button
          label={t(action === 'worked' ? 'common.save' : 'territories.confirmReturn')}
          isLoading={form.formState.isSubmitting}
          onPress={saveEvent}
        />
      }
    >
      <FormFields
        form={form}
        fields={[
          {
            kind: 'date',
            name: 'at',
            label: t(`territories.dates.${action}`),
            validate: ({ at }) => checkDate(at),
          },
          action === 'returned' && {
            kind: 'switch',
            name: 'isWorked',
            label: t('territories.isWorked'),
            hint: t('territories.isWorkedHint'),
          },
        ]}
      />
    </Sheet>
  );
}
