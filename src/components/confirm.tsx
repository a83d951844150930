import { NavigationContext } from '@react-navigation/native';
import {
  type ContextType,
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';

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

interface ScreenQuestion extends Question {
  /** Of the asking screen, so that the sheet closes when that screen loses focus. */
  navigation: ContextType<typeof NavigationContext>;
}

type AskQuestion = (question: ScreenQuestion) => Promise<boolean>;

const ConfirmContext = createContext<AskQuestion | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const [question, setQuestion] = useState<ScreenQuestion & { resolve: (isConfirmed: boolean) => void }>();
  const askQuestion = useCallback<AskQuestion>(
    asked => new Promise(resolve => setQuestion({ ...asked, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(undefined);
  }

  return (
    <ConfirmContext value={askQuestion}>
      {children}
      {question && (
        <NavigationContext value={question.navigation}>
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
        </NavigationContext>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a sheet and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  const askQuestion = useRequiredContext(ConfirmContext, 'ConfirmProvider');
  const navigation = useContext(NavigationContext);
  return useCallback(question => askQuestion({ ...question, navigation }), [askQuestion, navigation]);
}
