import type { PushAdapters } from '../push';

export const pushAdapters: PushAdapters = {};
