import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import type { PdfDocument } from '../../platform/documents';
import { ExportSheet } from '../printing/ExportSheet';
import type { DocumentContext } from '../printing/page';
import { HistoryState } from './HistoryState';
import type { ReportTables } from './useReportTables';

interface ReportExportSheetProps {
  source: ReportTables;
  title: string;
  summary: string;
  isEmpty?: boolean;
  buildDocument: (context: DocumentContext) => PdfDocument;
  onClose: () => void;
  children?: ReactNode;
}

/** An `ExportSheet` that waits for the months that are not synced, and hands them to the document. */
export function ReportExportSheet({
  source,
  buildDocument,
  ...sheetProps
}: ReportExportSheetProps): ReactElement {
  if (!source.isComplete) {
    return (
      <Sheet title={sheetProps.title} onClose={sheetProps.onClose}>
        <HistoryState source={source} />
      </Sheet>
    );
  }
  return (
    <ExportSheet
      {...sheetProps}
      buildDocument={context => buildDocument({ ...context, tables: source.tables })}
    />
  );
}
