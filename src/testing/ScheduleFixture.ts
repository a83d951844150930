import type { Meeting, MeetingKind, Part, PartType } from '../api/types';
import { listWeekStarts } from '../lib/dates';
import { deriveId } from '../lib/ids';
import { getCongregation } from '../store/selectors';
import { createEmptyTables, putRecords, type Tables } from '../sync/tables';
import { generateDemoCongregation } from '../features/demo/demoCongregation';
import { listMeetingParts } from '../features/schedules/agenda';
import { listPositions, setPositionPersonId } from '../features/schedules/positions';
import { buildMeetingFromTemplate, buildPart, getMeetingId } from '../features/schedules/templates';
import { createDocumentContext, type DocumentContext } from '../features/printing/page';
import type { PaperSize } from '../features/printing/paper';

const TODAY = '2027-01-11';

/** The demo's people, with published and fully assigned meetings in every week from 4 January to 4 July 2027. */
export class ScheduleFixture {
  readonly tables: Tables;
  private readonly personIds: string[];
  private assignedCount = 0;

  constructor({ classroomCount = 0 } = {}) {
    const { congregations, people } = generateDemoCongregation({ now: Date.parse(TODAY) }).tables;
    this.tables = { ...createEmptyTables(), congregations, people };
    this.personIds = Object.keys(people);
    for (const weekStart of listWeekStarts('2027-01-04', '2027-07-04')) {
      for (const kind of ['midweek', 'weekend'] as const) {
        const { meeting, parts } = buildMeetingFromTemplate(getCongregation(this.tables), weekStart, kind);
        meeting.status = 'published';
        meeting.classroomCount = kind === 'midweek' ? classroomCount : 0;
        putRecords(this.tables.meetings, [meeting]);
        parts.forEach(part => this.storeAssignedPart(meeting, part));
      }
    }
  }

  getContext(paperSize: PaperSize = 'a4'): DocumentContext {
    return createDocumentContext(this.tables, TODAY, paperSize);
  }

  getMeeting(weekStart: string, kind: MeetingKind): Meeting {
    return this.tables.meetings[getMeetingId(getCongregation(this.tables).id, weekStart, kind)];
  }

  getPart(meeting: Meeting, type: PartType): Part {
    return listMeetingParts(meeting, this.tables.parts).filter(part => part.type === type)[0];
  }

  /** Inserts an assigned part at `index` of the meeting's order. */
  addPart(meeting: Meeting, type: PartType, index = meeting.partOrder.length): Part {
    const part = buildPart(meeting, deriveId(meeting.id, `added:${meeting.partOrder.length}`), type);
    meeting.partOrder.splice(index, 0, part.id);
    this.storeAssignedPart(meeting, part);
    return part;
  }

  /** Returns the new person's id. */
  addPerson(firstName: string, lastName: string): string {
    const id = deriveId(this.personIds[0], `${firstName} ${lastName}`);
    this.tables.people[id] = { ...this.tables.people[this.personIds[0]], id, firstName, lastName };
    return id;
  }

  private storeAssignedPart(meeting: Meeting, part: Part): void {
    for (const position of listPositions(meeting, part)) {
      setPositionPersonId(part, position, this.personIds[this.assignedCount % this.personIds.length]);
      this.assignedCount += 1;
    }
    putRecords(this.tables.parts, [part]);
  }
}
