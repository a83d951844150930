import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocale } from '../../i18n';
import { useConfirm } from '../confirm';

/**
 * Asks before the screen closes with unsaved input, or calls `showPreviousStep` if it is given.
 * Returns a function that closes the screen without either.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean, showPreviousStep?: () => void): () => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    };
    if (showPreviousStep && !isClosingAllowed.current) {
      showPreviousStep();
    } else if (isClosingAllowed.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isClosingAllowed.current = true;
    navigation.goBack();
  };
}
