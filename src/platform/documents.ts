/** In points. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

export interface PdfDocument {
  /** Ends in `.pdf`. */
  fileName: string;
  /** Refers to the app's fonts by bare file name, and to nothing else. */
  html: string;
  format: PageFormat;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  uri: string;
}

/** Creating a file deletes the previous one. The share functions also resolve if the user cancels. */
export interface DocumentAdapters {
  createPdf: (document: PdfDocument) => Promise<ExportedFile>;
  createTextFile: (file: TextFile) => Promise<ExportedFile>;
  /** Opens the system's viewer, from which the user prints. */
  viewFile: (file: ExportedFile) => Promise<void>;
  shareFile: (file: ExportedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  deleteExportedFiles: () => Promise<void>;
}
