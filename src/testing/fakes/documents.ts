import type { DocumentAdapters } from '../../platform/documents';

export function createFakeDocumentAdapters(): DocumentAdapters {
  return {
    createPdf: jest.fn(async ({ fileName }) => ({
      fileName,
      mimeType: 'application/pdf',
      uri: 'file:///pdf',
    })),
    createTextFile: jest.fn(async ({ fileName, mimeType }) => ({ fileName, mimeType, uri: 'file:///text' })),
    viewFile: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    deleteExportedFiles: jest.fn(async () => undefined),
  };
}
