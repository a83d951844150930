import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ENUM_VALUES, FIELD_RULES } from '../../api/metadata';
import type { Schemas } from '../../api/types';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useLocale } from '../../i18n';
import { getMonth } from '../../lib/dates';
import { generateId } from '../../lib/ids';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { findRecord, type Tables } from '../../sync/tables';
import { createPerson, updatePerson } from './mutations';
import { selectSortedGroups } from './selectors';

type PersonInput = Schemas['PersonInput'];

const RULES = FIELD_RULES.PersonInput;

function getInitialValues(tables: Tables, personId: string | undefined, today: string): PersonInput {
  const { firstName = '', lastName = '', groupId = null } = findRecord(tables.people, personId) ?? {};
  const {
    gender = null,
    privileges = [],
    eligibility = [],
    householdId = null,
    publisherSince = getMonth(today),
    phone = '',
    email = '',
  } = findRecord(tables.profiles, personId) ?? {};
  return {
    firstName,
    lastName,
    groupId,
    gender,
    privileges,
    eligibility,
    householdId,
    publisherSince,
    phone,
    email,
  };
}

export function PersonFormScreen({ route }: StaticScreenProps<{ personId?: string }>): ReactElement {
  const { personId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const tables = useAppSelector(selectTables);
  const today = useAppSelector(selectToday);
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const form = useForm({ defaultValues: getInitialValues(tables, personId, today) });

  function savePerson(values: PersonInput): Promise<boolean> {
    return submitMutation(personId ? updatePerson : createPerson, { id: personId ?? generateId(), values });
  }

  return (
    <FormScreen form={form} title={t(personId ? 'people.edit' : 'people.add')} onSubmit={savePerson}>
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'firstName',
            label: t('people.firstName'),
            rules: RULES.firstName,
            input: { autoCapitalize: 'words' },
          },
          {
            kind: 'text',
            name: 'lastName',
            label: t('people.lastName'),
            rules: RULES.lastName,
            input: { autoCapitalize: 'words' },
          },
          {
            kind: 'select',
            name: 'groupId',
            label: t('people.group'),
            options: [
              { value: null, label: t('people.noGroup') },
              ...groups.map(group => ({ value: group.id, label: group.name })),
            ],
          },
          {
            kind: 'chips',
            name: 'eligibility',
            label: t('people.eligibleFor'),
            options: ENUM_VALUES.Eligibility.map(value => ({
              value,
              label: t(`people.eligibility.${value}`),
            })),
          },
        ]}
      />
    </FormScreen>
  );
}
