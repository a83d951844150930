import { usePlatform } from '../../platform/context';
import type { TextFile } from '../../platform/documents';
import { useAsyncAction } from '../../store/useAsyncAction';

interface FileSharing {
  isSharing: boolean;
  /** `buildFile` can fetch the content; `buildFileName` makes its name. A failure is shown as a toast. */
  shareFile: (buildFile: () => TextFile | Promise<TextFile>) => Promise<boolean>;
}

/** Shares a text file, such as CSV, JSON or GeoJSON. */
export function useShareFile(): FileSharing {
  const platform = usePlatform();
  const { isRunning, runAction } = useAsyncAction();
  return {
    isSharing: isRunning,
    shareFile: buildFile =>
      runAction(async () => platform.shareFile(await platform.createTextFile(await buildFile()))),
  };
}
