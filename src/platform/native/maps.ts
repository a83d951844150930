import type { MapAdapters } from '../maps';

export const mapAdapters: MapAdapters = {};
