import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../api/types';
import { useLocale } from '../../i18n';
import { PersonalCodeCard } from '../people/PersonalCodeCard';
import { usePreferences } from '../settings/preferences';
import { CongregationSteps, FORM_STEPS } from './CongregationSteps';
import { ENROLMENT_STEP_COUNT } from './EnrolmentFlow';
import { SaveCodesStep } from './SaveCodesStep';

const STEP_COUNT_BEFORE_ENROLMENT = FORM_STEPS.length + 1;
const TOTAL_STEP_COUNT = STEP_COUNT_BEFORE_ENROLMENT + ENROLMENT_STEP_COUNT;

/** The codes come before the enrolment, so that the creator can sign in and resume if the app closes. */
export function CreateCongregationScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { updatePreferences } = usePreferences();
  const [created, setCreated] = useState<Schemas['CreatedCongregation']>();

  if (!created) {
    return <CongregationSteps totalStepCount={TOTAL_STEP_COUNT} onCreated={setCreated} />;
  }
  const { congregationCode, personalCode, session } = created;

  function openEnrolment(): void {
    updatePreferences({ lastCongregationCode: congregationCode });
    navigation.navigate('Enrolment', { session, precedingStepCount: STEP_COUNT_BEFORE_ENROLMENT });
  }

  return (
    <SaveCodesStep
      step={{ index: FORM_STEPS.length, count: TOTAL_STEP_COUNT }}
      title={t('auth.create.codes.title')}
      message={t('auth.create.codes.message')}
      onContinue={openEnrolment}
    >
      <PersonalCodeCard congregationCode={congregationCode} personalCode={personalCode} />
    </SaveCodesStep>
  );
}
