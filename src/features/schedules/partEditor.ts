import type { Part } from '../../api/types';
import type { PositionKey } from './positions';

/** What a tap on the agenda does. A viewer who may not edit has none. */
export interface PartEditor {
  openPart: (part: Part) => void;
  pickPerson: (part: Part, position: PositionKey) => void;
}
