import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import type { Schemas } from '../../api/types';
import { FormFields } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { addDays } from '../../lib/dates';
import { generateId } from '../../lib/ids';
import { useAppSelector, useHasRight, useSubmitFormMutation, useTable } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { postNotice, updateNotice } from './mutations';

type NoticeInput = Schemas['NoticeInput'];

const RULES = FIELD_RULES.NoticeInput;
const SUGGESTED_LIFETIME_DAYS = 14;

export function NoticeFormScreen({ route }: StaticScreenProps<{ noticeId?: string }>): ReactElement {
  const { noticeId } = route.params;
  const { t } = useLocale();
  const submitMutation = useSubmitFormMutation();
  const today = useAppSelector(selectToday);
  const {
    title = '',
    body = '',
    pinned = false,
    expiresAt = null,
  } = findRecord(useTable('notices'), noticeId) ?? {};
  const form = useForm<NoticeInput>({ defaultValues: { title, body, pinned, expiresAt } });

  function saveNotice(input: NoticeInput): Promise<boolean> {
    const values = { ...input, title: input.title.trim(), body: input.body.trim() };
    return submitMutation(noticeId ? updateNotice : postNotice, { id: noticeId ?? generateId(), values });
  }

  if (!useHasRight('notices')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  return (
    <FormScreen
      form={form}
      title={t(noticeId ? 'notices.edit' : 'notices.add')}
      subtitle={t(noticeId ? 'notices.form.editHint' : 'notices.form.postHint')}
      submitLabel={t(noticeId ? 'common.save' : 'notices.form.post')}
      onSubmit={saveNotice}
    >
      <FormFields
        form={form}
        fields={[
          { kind: 'text', name: 'title', label: t('notices.form.title'), rules: RULES.title },
          {
            kind: 'text',
            name: 'body',
            label: t('notices.form.body'),
            hint: t('notices.form.bodyHint'),
            rules: RULES.body,
            input: { multiline: true },
          },
          {
            kind: 'date',
            name: 'expiresAt',
            label: t('notices.form.expiresAt'),
            hint: t('notices.form.expiresAtHint'),
            initialValue: addDays(today, SUGGESTED_LIFETIME_DAYS),
            isClearable: true,
            validate: values =>
              values.expiresAt && values.expiresAt < today ? t('notices.errors.expiry_in_past') : undefined,
          },
          { kind: 'switch', name: 'pinned', label: t('notices.form.pinned') },
        ]}
      />
    </FormScreen>
  );
}
