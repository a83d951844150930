import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FIELD_RULES } from '../../api/metadata';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldFrame';
import { type FieldDefinition, FormFields } from '../../components/form/FormFields';
import { checkEmail } from '../../components/form/rules';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { type Locale, useLocale } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { buildDetailFields, buildMeetingFields, type CongregationInput } from './congregationFields';
import { useSession } from './session';
import { StepScreen } from './StepScreen';
import { useRequest } from './useRequest';

export const FORM_STEPS = ['details', 'meetings', 'creator'] as const;

const DEFAULT_MEETING_TIMES = { midweekDay: 4, midweekTime: '19:00', weekendDay: 7, weekendTime: '10:00' };

function buildCreatorFields({ t }: Locale): FieldDefinition<Schemas['CreatorInput']>[] {
  const rules = FIELD_RULES.CreatorInput;
  return [
    {
      kind: 'text',
      name: 'firstName',
      label: t('people.firstName'),
      rules: rules.firstName,
      input: { autoCapitalize: 'words', autoComplete: 'given-name' },
    },
    {
      kind: 'text',
      name: 'lastName',
      label: t('people.lastName'),
      rules: rules.lastName,
      input: { autoCapitalize: 'words', autoComplete: 'family-name' },
    },
    {
      kind: 'text',
      name: 'email',
      label: t('auth.fields.email'),
      hint: t('auth.fields.emailHint'),
      rules: rules.email,
      validate: ({ email }) => checkEmail(email, t),
      input: {
        keyboardType: 'email-address',
        autoCapitalize: 'none',
        autoComplete: 'email',
        autoCorrect: false,
      },
    },
  ];
}

interface CongregationStepsProps {
  totalStepCount: number;
  onCreated: (created: Schemas['CreatedCongregation']) => void;
}

/** Asks for the congregation's details, meeting times and creator, then creates it. */
export function CongregationSteps({ totalStepCount, onCreated }: CongregationStepsProps): ReactElement {
  const locale = useLocale();
  const { t, language } = locale;
  const { createClient } = useSession();
  const { timeZone } = usePlatform().getDeviceSettings();
  const { isRunning, error, runRequest } = useRequest();
  const [index, setIndex] = useState(0);
  const congregationForm = useForm<CongregationInput>({
    defaultValues: { name: '', language, timeZone, ...DEFAULT_MEETING_TIMES },
  });
  const creatorForm = useForm({ defaultValues: { firstName: '', lastName: '', email: '' } });
  const step = FORM_STEPS[index];

  useDiscardPrompt(congregationForm.formState.isDirty && index === 0);
  usePreventRemove(index > 0, () => setIndex(index - 1));

  async function createCongregation(creator: Schemas['CreatorInput']): Promise<void> {
    const body = {
      congregation: congregationForm.getValues(),
      creator: { ...creator, email: creator.email.trim() },
    };
    const api = await createClient();
    onCreated(await api.send(buildRequest('post', '/congregations', { body })));
  }

  const button =
    step === 'creator' ? (
      <Button
        label={t('auth.create.title')}
        isLoading={isRunning}
        onPress={creatorForm.handleSubmit(creator => runRequest(() => createCongregation(creator)))}
      />
    ) : (
      <Button
        label={t('common.continue')}
        onPress={congregationForm.handleSubmit(() => setIndex(index + 1))}
      />
    );

  return (
    <StepScreen
      step={{ index, count: totalStepCount }}
      title={t(`auth.create.${step}.title`)}
      message={t(`auth.create.${step}.message`)}
      footer={
        <>
          {error && step === 'creator' ? <FieldError message={error} /> : null}
          {button}
        </>
      }
    >
      {step === 'details' && (
        <FormFields form={congregationForm} fields={buildDetailFields(locale, timeZone)} />
      )}
      {step === 'meetings' && <FormFields form={congregationForm} fields={buildMeetingFields(locale)} />}
      {step === 'creator' && <FormFields form={creatorForm} fields={buildCreatorFields(locale)} />}
    </StepScreen>
  );
}
