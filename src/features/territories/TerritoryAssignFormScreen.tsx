import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { generateId } from '../../lib/ids';
import { getFullName } from '../../lib/names';
import { useAppSelector, useHasRight, useSubmitFormMutation } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { selectActivePeople } from '../people/selectors';
import { recordTerritoryEvent } from './mutations';
import { selectTerritoryItems } from './selectors';
import { getDefaultDueDate } from './status';
import { useEventDateRule } from './useEventDateRule';

export function TerritoryAssignFormScreen({
  route,
}: StaticScreenProps<{ territoryId: string }>): ReactElement {
  const { territoryId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const canManage = useHasRight('territories');
  const submitMutation = useSubmitFormMutation();
  const checkDate = useEventDateRule(territoryId);
  const today = useAppSelector(selectToday);
  const people = useAppSelector(state => selectActivePeople(state, locale));
  const items = useAppSelector(state => selectTerritoryItems(state, locale));
  const form = useForm({ defaultValues: { personId: '', at: today, dueAt: getDefaultDueDate(today) } });
  const [assignedAt, dueAt] = useWatch({ control: form.control, name: ['at', 'dueAt'] });

  // The due date follows the date of the assignment until the user picks one.
  const defaultDueAtRef = useRef(dueAt);
  useEffect(() => {
    const defaultDueAt = getDefaultDueDate(assignedAt);
    if (form.getValues('dueAt') === defaultDueAtRef.current) {
      form.setValue('dueAt', defaultDueAt);
    }
    defaultDueAtRef.current = defaultDueAt;
  }, [form, assignedAt]);

  const item = items.find(({ id }) => id === territoryId);
  if (!canManage || !item) {
    return <UnavailableScreen reason={canManage ? 'missing' : 'forbidden'} />;
  }
  const itemsByAssignee = groupBy(items, ({ assigneeId }) => assigneeId);
  const options = people.map(person => {
    const numbers = itemsByAssignee
      .get(person.id)
      ?.map(({ number }) => number)
      .join(', ');
    return {
      value: person.id,
      label: getFullName(person),
      description: numbers && t('territories.holds', { numbers }),
    };
  });

  return (
    <FormScreen
      form={form}
      title={t(item.assigneeId ? 'territories.reassign' : 'territories.assign')}
      subtitle={`${t('territories.numbered', { number: item.number })} · ${item.name}`}
      submitLabel={t('territories.assign')}
      onSubmit={values =>
        submitMutation(recordTerritoryEvent, {
          id: territoryId,
          number: item.number,
          event: { id: generateId(), action: 'assigned', ...values },
        })
      }
    >
      {item.assigneeId && (
        <Banner
          icon="information-circle-outline"
          color="accent"
          message={t('territories.reassignHint', { name: item.assigneeName })}
        />
      )}
      <FormFields
        form={form}
        fields={[
          {
            kind: 'select',
            name: 'personId',
            label: t('territories.assignee'),
            options,
            rules: { isRequired: true },
          },
          {
            kind: 'date',
            name: 'at',
            label: t('territories.dates.assigned'),
            validate: ({ at }) => checkDate(at),
          },
          {
            kind: 'date',
            name: 'dueAt',
            label: t('territories.dates.due'),
            hint: t(dueAt < today ? 'territories.alreadyOverdue' : 'territories.dueHint'),
          },
        ]}
      />
    </FormScreen>
  );
}
