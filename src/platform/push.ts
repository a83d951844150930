export interface PushAdapters {}
