import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useConfirm } from '../../components/confirm';
import { FormScreen } from '../../components/form/FormScreen';
import { showToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { generateId } from '../../lib/ids';
import { getFullName } from '../../lib/names';
import { normalizeText } from '../../lib/search';
import { useAppSelector, useHasRight, useSubmitFormMutation, useSubmitMutation } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { getFirstReportMonth } from '../reports/months';
import { createPerson, updatePerson } from './mutations';
import { PersonFields } from './PersonFields';
import { buildPersonEdits, getFormValues, type PersonFormValues } from './personForm';
import { findMember, selectMembers } from './selectors';

export function PersonFormScreen({ route }: StaticScreenProps<{ personId?: string }>): ReactElement {
  const { personId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const submitFormMutation = useSubmitFormMutation();
  const submitMutation = useSubmitMutation();
  const tables = useAppSelector(selectTables);
  const members = useAppSelector(state => selectMembers(state, locale));
  const member = findMember(tables, personId);
  const firstReportMonth = getFirstReportMonth(tables, useAppSelector(selectToday));
  const form = useForm({ defaultValues: getFormValues(member, members, firstReportMonth) });

  async function confirmNewName(name: string): Promise<boolean> {
    const isTaken = members.some(other => normalizeText(getFullName(other)) === normalizeText(name));
    return (
      !isTaken ||
      confirm({
        title: t('people.duplicate.title', { name }),
        message: t('people.duplicate.message'),
        confirmLabel: t('people.duplicate.confirm'),
      })
    );
  }

  async function savePerson(formValues: PersonFormValues): Promise<boolean> {
    const { values, relativeEdit } = buildPersonEdits(formValues, tables);
    const name = getFullName(values);
    if (!personId && !(await confirmNewName(name))) {
      return false;
    }
    if (relativeEdit && !(await submitMutation(updatePerson, relativeEdit))) {
      return false;
    }
    const isSaved = await submitFormMutation(personId ? updatePerson : createPerson, {
      id: personId ?? generateId(),
      values,
    });
    if (isSaved && !personId) {
      showToast(t('people.added'));
    }
    return isSaved;
  }

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (personId && !member) {
    return <UnavailableScreen reason="missing" />;
  }
  return (
    <FormScreen form={form} title={t(personId ? 'people.edit' : 'people.add')} onSubmit={savePerson}>
      <PersonFields form={form} personId={personId} />
    </FormScreen>
  );
}
