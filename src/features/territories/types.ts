import type { Schemas } from '../../api/types';

export type Territory = Schemas['TerritoryRecord'];
export type TerritoryEvent = Schemas['TerritoryEventRecord'];
export type TerritoryAction = Schemas['TerritoryAction'];
export type TerritoryStatus = 'available' | 'assigned' | 'overdue';
