export interface DocumentAdapters {}
