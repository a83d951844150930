import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocale } from '../../i18n';
import { useConfirm } from '../confirm';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useLocale();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
}

/**
 * Asks before the screen closes with unsaved input, or calls `showPreviousStep` if it is given.
 * Returns a function that closes the screen without either.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean, showPreviousStep?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (showPreviousStep && !isClosingAllowed.current) {
      showPreviousStep();
    } else if (isClosingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isClosingAllowed.current = true;
    navigation.goBack();
  };
}
