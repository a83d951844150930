import type { MapAdapters } from '../../platform/maps';

export function createFakeMapAdapters(): MapAdapters {
  return {};
}
