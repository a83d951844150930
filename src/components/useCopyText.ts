import { useLocale } from '../i18n';
import { usePlatform } from '../platform/context';
import { showToast } from './toast';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { t } = useLocale();
  const { copyText } = usePlatform();
  return text => {
    copyText(text);
    showToast(t('common.copied'));
  };
}
