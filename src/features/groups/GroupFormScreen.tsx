import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { Schemas } from '../../api/types';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { generateId } from '../../lib/ids';
import { getFullName } from '../../lib/names';
import { useAppSelector, useHasRight, useSubmitFormMutation, useTable } from '../../store/hooks';
import { findRecord } from '../../sync/tables';
import { selectActiveMembers } from '../people/selectors';
import { getStanding, type Standing } from '../people/standing';
import { createGroup, updateGroup } from './mutations';

type GroupInput = Schemas['GroupInput'];

/** The pickers list elders first, then servants, then everyone else. */
const STANDING_RANKS: Partial<Record<Standing, number>> = { elder: -2, ministerial_servant: -1 };

export function GroupFormScreen({ route }: StaticScreenProps<{ groupId?: string }>): ReactElement {
  const { groupId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const groups = useTable('groups');
  const members = useAppSelector(state => selectActiveMembers(state, locale));
  const group = findRecord(groups, groupId);
  const { name = '', overseerId = null, assistantId = null } = group ?? {};
  const form = useForm<GroupInput>({ defaultValues: { name, overseerId, assistantId } });
  const personOptions = [
    { value: null, label: t('people.nobody') },
    ...sortBy(members, member => STANDING_RANKS[getStanding(member)] ?? 0).map(member => ({
      value: member.id,
      label: getFullName(member),
      description: `${t(`people.standings.${getStanding(member)}`)} · ${findRecord(groups, member.groupId)?.name ?? t('people.noGroup')}`,
    })),
  ];

  function validateName(values: GroupInput): string | undefined {
    const lowerCaseName = values.name.trim().toLowerCase();
    const isTaken = Object.values(groups).some(
      other => other.id !== groupId && other.name.toLowerCase() === lowerCaseName,
    );
    return isTaken ? t('groups.errors.group_name_taken') : undefined;
  }

  function saveGroup(values: GroupInput): Promise<boolean> {
    return submitMutation(groupId ? updateGroup : createGroup, {
      ...values,
      id: groupId ?? generateId(),
      name: values.name.trim(),
    });
  }

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (groupId && !group) {
    return <UnavailableScreen reason="missing" />;
  }
  return (
    <FormScreen form={form} title={t(groupId ? 'groups.edit' : 'groups.add')} onSubmit={saveGroup}>
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'name',
            label: t('groups.name'),
            rules: FIELD_RULES.GroupInput.name,
            validate: validateName,
            input: { autoCapitalize: 'words' },
          },
          { kind: 'select', name: 'overseerId', label: t('groups.overseer'), options: personOptions },
          {
            kind: 'select',
            name: 'assistantId',
            label: t('groups.assistant'),
            hint: t('groups.officeHint'),
            options: personOptions,
            validate: values =>
              values.assistantId && values.assistantId === values.overseerId
                ? t('groups.sameOffice')
                : undefined,
          },
        ]}
      />
    </FormScreen>
  );
}
