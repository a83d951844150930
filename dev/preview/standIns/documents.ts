import type { DocumentAdapters } from '../../../src/platform/documents';

export const documentStandIns: DocumentAdapters = {};
