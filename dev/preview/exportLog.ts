/** What the preview has printed or shared. For a PDF, `content` is its HTML. */
export interface ExportLogEntry {
  action: 'view' | 'share';
  fileName: string;
  mimeType: string;
  content: string;
}

declare global {
  interface Window {
    /** End-to-end tests read it. */
    exportLog: ExportLogEntry[];
  }
}
