import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CheckboxRow } from '../../components/ChoiceRows';
import { FieldError } from '../../components/form/FieldFrame';
import { useLocale } from '../../i18n';
import { type StepPosition, StepScreen } from './StepScreen';
import { useRequest } from './useRequest';

interface SaveCodesStepProps {
  step?: StepPosition;
  title: string;
  message: string;
  onContinue: () => Promise<void> | void;
  children: ReactNode;
}

/** Shows codes that the server cannot show again, and stays open until the user has saved them. */
export function SaveCodesStep({ onContinue, children, ...stepProps }: SaveCodesStepProps): ReactElement {
  const { t } = useLocale();
  const { isRunning, error, runRequest } = useRequest();
  const [isSaved, setIsSaved] = useState(false);
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  const errorMessage = hasTriedToLeave && !isSaved ? t('auth.saveCodes.required') : error;

  usePreventRemove(!isSaved, () => setHasTriedToLeave(true));

  return (
    <StepScreen
      {...stepProps}
      footer={
        <>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          <Button
            label={t('common.continue')}
            isLoading={isRunning}
            onPress={() => (isSaved ? runRequest(async () => onContinue()) : setHasTriedToLeave(true))}
          />
        </>
      }
    >
      {children}
      {/* Below the codes, so that a small screen scrolls past all of them first. */}
      <RowCard>
        <CheckboxRow title={t('auth.saveCodes.confirm')} isChecked={isSaved} onChange={setIsSaved} />
      </RowCard>
    </StepScreen>
  );
}
