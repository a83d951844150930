import type { RecordOf } from '../../sync/tables';

export type Absence = RecordOf<'absences'>;

export function isAbsentOn(absence: Absence, date: string): boolean {
  return absence.startDate <= date && date <= absence.endDate;
}
