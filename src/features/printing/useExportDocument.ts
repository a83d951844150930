import { useRef, useState } from 'react';

import { type ErrorInfo, getErrorInfo } from '../../api/errors';
import { usePlatform } from '../../platform/context';
import type { PdfDocument } from '../../platform/documents';
import { useWorkspace } from '../../store/hooks';
import { selectTables, selectToday } from '../../store/selectors';
import { createDocumentContext, type DocumentContext } from './page';
import { usePaperSize } from './usePaperSize';

export type ExportAction = 'print' | 'share';

/** It can be asynchronous, to fetch records that are not synced. */
export type BuildDocument = (context: DocumentContext) => PdfDocument | Promise<PdfDocument>;

interface DocumentExport {
  runningAction?: ExportAction;
  failure?: { action: ExportAction; error: ErrorInfo };
  /** Ignores a call while another runs. Resolves to whether the PDF reached the viewer or the share sheet. */
  exportDocument: (action: ExportAction) => Promise<boolean>;
}

export function useExportDocument(buildDocument: BuildDocument): DocumentExport {
  const { createPdf, viewFile, shareFile } = usePlatform();
  const { store } = useWorkspace();
  const [paperSize] = usePaperSize();
  const [status, setStatus] = useState<Omit<DocumentExport, 'exportDocument'>>({});
  // State updates too late to stop a double tap.
  const isRunningRef = useRef(false);

  async function exportDocument(action: ExportAction): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setStatus({ runningAction: action });
    try {
      // Lets the progress state render before a long document blocks the JavaScript thread.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      const state = store.getState();
      const context = createDocumentContext(selectTables(state), selectToday(state), paperSize);
      const file = await createPdf(await buildDocument(context));
      await (action === 'print' ? viewFile(file) : shareFile(file));
      setStatus({});
      return true;
    } catch (error) {
      setStatus({ failure: { action, error: getErrorInfo(error) } });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...status, exportDocument };
}
