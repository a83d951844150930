import type { DocumentAdapters } from '../documents';

export const documentAdapters: DocumentAdapters = {};
