import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { ENUM_VALUES, FIELD_RULES } from '../../api/metadata';
import { FormFields } from '../../components/form/FormFields';
import { checkEmail } from '../../components/form/rules';
import { SectionTitle } from '../../components/Headings';
import { useLocale } from '../../i18n';
import { capitalizeText } from '../../i18n/format';
import { addMonths, getMonth } from '../../lib/dates';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { EligibilityField } from './EligibilityField';
import type { PersonFormValues } from './personForm';
import { selectMembers, selectSortedGroups } from './selectors';
import { STANDINGS } from './standing';

const RULES = FIELD_RULES.PersonInput;
const SELECTABLE_MONTH_COUNT = 60;

/** Next month and the recent past, newest first, plus `selectedMonth` if it is older. */
function listMonths(currentMonth: string, selectedMonth: string): string[] {
  const months = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, 1 - index),
  );
  return [...new Set([...months, selectedMonth])];
}

export function PersonFields({
  form,
  personId,
}: {
  form: UseFormReturn<PersonFormValues>;
  personId?: string;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const currentMonth = getMonth(useAppSelector(selectToday));
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const members = useAppSelector(state => selectMembers(state, locale));
  const [standing, publisherSince] = useWatch({
    control: form.control,
    name: ['standing', 'publisherSince'],
  });
  const nameInput = { autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'firstName',
            label: t('people.firstName'),
            rules: RULES.firstName,
            input: nameInput,
          },
          {
            kind: 'text',
            name: 'lastName',
            label: t('people.lastName'),
            rules: RULES.lastName,
            input: nameInput,
          },
          {
            kind: 'select',
            name: 'gender',
            label: t('people.gender'),
            options: ENUM_VALUES.Gender.map(value => ({ value, label: t(`people.genders.${value}`) })),
          },
          {
            kind: 'select',
            name: 'standing',
            label: t('people.standing'),
            options: STANDINGS.map(value => ({ value, label: t(`people.standings.${value}`) })),
          },
          standing !== 'student' && {
            kind: 'select',
            name: 'publisherSince',
            label: t('people.publisherSince'),
            hint: t('people.publisherSinceHint'),
            options: listMonths(currentMonth, publisherSince).map(value => ({
              value,
              label: capitalizeText(locale.formatMonth(value)),
            })),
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
            kind: 'select',
            name: 'relativeId',
            label: t('people.sameHousehold'),
            hint: t('people.householdHint'),
            options: [
              { value: null, label: t('people.nobody') },
              ...members
                .filter(member => member.id !== personId)
                .map(member => ({ value: member.id, label: getFullName(member) })),
            ],
          },
        ]}
      />
      <SectionTitle title={t('people.contact')} />
      <FormFields
        form={form}
        fields={[
          {
            kind: 'text',
            name: 'phone',
            label: t('people.phone'),
            rules: RULES.phone,
            input: { keyboardType: 'phone-pad' },
          },
          {
            kind: 'text',
            name: 'email',
            label: t('people.email'),
            hint: t('people.contactHint'),
            rules: RULES.email,
            validate: ({ email }) => checkEmail(email, t),
            input: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
          },
        ]}
      />
      <Controller
        control={form.control}
        name="eligibility"
        render={({ field }) => <EligibilityField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
