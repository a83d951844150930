import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { useLocale } from '../i18n';
import { useRequiredContext } from '../lib/useRequiredContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const [question, setQuestion] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    asked => new Promise(resolve => setQuestion({ ...asked, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet
          title={question.title}
          onClose={() => submitAnswer(false)}
          footer={
            <>
              <Button label={question.confirmLabel} onPress={() => submitAnswer(true)} />
              <Button
                variant="text"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => submitAnswer(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{question.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a sheet and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
