export interface PasskeyAdapters {}
