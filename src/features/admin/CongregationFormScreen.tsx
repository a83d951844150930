import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SectionTitle } from '../../components/Headings';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitFormMutation } from '../../store/hooks';
import { selectCongregation } from '../../store/selectors';
import { buildDetailFields, buildMeetingFields, type CongregationInput } from '../auth/congregationFields';
import { updateCongregation } from './mutations';

export function CongregationFormScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const submitMutation = useSubmitFormMutation();
  const { id, name, language, timeZone, midweekDay, midweekTime, weekendDay, weekendTime } =
    useAppSelector(selectCongregation);
  const form = useForm<CongregationInput>({
    defaultValues: { name, language, timeZone, midweekDay, midweekTime, weekendDay, weekendTime },
  });

  return (
    <FormScreen
      form={form}
      title={t('admin.details.title')}
      onSubmit={values =>
        submitMutation(updateCongregation, { id, values: { ...values, name: values.name.trim() } })
      }
    >
      <FormFields form={form} fields={buildDetailFields(locale, timeZone)} />
      <SectionTitle title={t('auth.create.meetings.title')} />
      <Text variant="secondary" color="textMuted">
        {t('admin.details.meetingsHint')}
      </Text>
      <FormFields form={form} fields={buildMeetingFields(locale)} />
    </FormScreen>
  );
}
