import { usePlatform } from '../../platform/context';
import { usePreferences } from '../settings/preferences';
import { getDefaultPaperSize, type PaperSize } from './paper';

/** The remembered paper size, or else the one of the phone's region. */
export function usePaperSize(): [PaperSize, (paperSize: PaperSize) => void] {
  const { preferences, updatePreferences } = usePreferences();
  const { getDeviceSettings } = usePlatform();
  return [
    preferences.paperSize ?? getDefaultPaperSize(getDeviceSettings().region),
    paperSize => updatePreferences({ paperSize }),
  ];
}
