import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocale } from '../../i18n';
import { useConfirm } from '../confirm';

/** Asks before the screen closes with unsaved input. Returns a function that closes it without asking. */
export function useDiscardPrompt(hasUnsavedInput: boolean): () => void {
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
    if (isClosingAllowed.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isClosingAllowed.current = true;
    navigation.goBack();
  };
}
