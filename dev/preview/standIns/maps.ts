import type { MapAdapters } from '../../../src/platform/maps';

export const mapStandIns: MapAdapters = {};
