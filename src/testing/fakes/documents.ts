import type { DocumentAdapters } from '../../platform/documents';

export function createFakeDocumentAdapters(): DocumentAdapters {
  return {};
}
