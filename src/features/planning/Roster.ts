import type { Eligibility, Profile } from '../../api/types';
import { groupBy, sortBy } from '../../lib/collections';
import type { Table, Tables } from '../../sync/tables';
import type { Absence } from '../absences/absences';
import { type Assignment, listAssignments } from './assignment';

/** An index of who can do what, who is away and who has what. `assign` never changes the tables. */
export class Roster {
  readonly assignments: Assignment[];
  readonly profiles: Table<Profile>;
  private readonly activeProfiles: Profile[];
  private readonly absencesByPerson: Map<string, Absence[]>;
  private readonly assignmentsByPerson: Map<string | null, Assignment[]>;
  private readonly pools = new Map<Eligibility, Profile[]>();

  constructor(tables: Tables) {
    const activePeople = sortBy(
      Object.values(tables.people).filter(person => person.active),
      ({ firstName, lastName, id }) => `${firstName} ${lastName} ${id}`,
    );
    this.profiles = tables.profiles;
    this.activeProfiles = activePeople.flatMap(person => tables.profiles[person.id] ?? []);
    this.absencesByPerson = groupBy(Object.values(tables.absences), absence => absence.personId);
    this.assignments = listAssignments(tables);
    this.assignmentsByPerson = groupBy(this.assignments, assignment => assignment.personId);
  }

  /** Lists the active people with `eligibility`, in an order that is the same on every phone. */
  listEligible(eligibility: Eligibility): Profile[] {
    const pool =
      this.pools.get(eligibility) ??
      this.activeProfiles.filter(profile => profile.eligibility.includes(eligibility));
    this.pools.set(eligibility, pool);
    return pool;
  }

  listAbsences(personId: string): Absence[] {
    return this.absencesByPerson.get(personId) ?? [];
  }

  listPersonAssignments(personId: string): Assignment[] {
    return this.assignmentsByPerson.get(personId) ?? [];
  }

  assign(assignment: Assignment, personId: string): void {
    const previousId = assignment.personId;
    if (previousId) {
      const remaining = this.listPersonAssignments(previousId).filter(other => other !== assignment);
      this.assignmentsByPerson.set(previousId, remaining);
    }
    assignment.personId = personId;
    this.assignmentsByPerson.set(personId, [...this.listPersonAssignments(personId), assignment]);
  }
}
