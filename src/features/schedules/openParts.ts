import { type Agenda, isMeetingHeld } from './agenda';
import { findOpenPosition } from './positions';

/** Counts the parts that lack at least one person. */
export function countOpenParts({ meeting, items, counselorPart, outgoingTalks }: Agenda): number {
  const parts = [
    ...items.map(({ part }) => part),
    ...outgoingTalks,
    ...(counselorPart ? [counselorPart] : []),
  ];
  return isMeetingHeld(meeting) ? parts.filter(part => findOpenPosition(meeting, part)).length : 0;
}
