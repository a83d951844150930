import type { Schemas } from '../../api/types';
import { generateId } from '../../lib/ids';
import type { Tables } from '../../sync/tables';
import { findMember, type Member } from './selectors';
import { getStanding, getStandingFields, type Standing } from './standing';

type PersonInput = Schemas['PersonInput'];

export interface PersonFormValues extends Omit<PersonInput, 'privileges' | 'publisherSince' | 'householdId'> {
  standing: Standing;
  publisherSince: string;
  /** Someone in the same household. */
  relativeId: string | null;
}

export function listRelatives(members: Member[], member: Member): Member[] {
  const { id, householdId } = member;
  return householdId ? members.filter(other => other.householdId === householdId && other.id !== id) : [];
}

export function getFormValues(
  member: Member | undefined,
  members: Member[],
  firstReportMonth: string,
): PersonFormValues {
  return {
    firstName: member?.firstName ?? '',
    lastName: member?.lastName ?? '',
    gender: member?.gender ?? null,
    groupId: member?.groupId ?? null,
    standing: member ? getStanding(member) : 'publisher',
    publisherSince: member?.publisherSince ?? firstReportMonth,
    relativeId: (member && listRelatives(members, member)[0]?.id) ?? null,
    phone: member?.phone ?? '',
    email: member?.email ?? '',
    eligibility: member?.eligibility ?? [],
  };
}

interface PersonEdits {
  values: PersonInput;
  /** Present if the chosen relative has no household yet, and so joins the new one. */
  relativeEdit?: { id: string; values: PersonInput };
}

export function buildPersonEdits(formValues: PersonFormValues, tables: Tables): PersonEdits {
  const { standing, publisherSince, relativeId, ...details } = formValues;
  const relative = findMember(tables, relativeId);
  const householdId = relative ? (relative.householdId ?? generateId()) : null;
  const values = {
    ...details,
    ...getStandingFields(standing, publisherSince),
    firstName: details.firstName.trim(),
    lastName: details.lastName.trim(),
    phone: details.phone.trim(),
    email: details.email.trim(),
    householdId,
  };
  if (!relative || relative.householdId) {
    return { values };
  }
  return { values, relativeEdit: { id: relative.id, values: { ...getPersonInput(relative), householdId } } };
}

export function getPersonInput(member: Member): PersonInput {
  const { firstName, lastName, gender, groupId, householdId, phone, email } = member;
  const { privileges, eligibility, publisherSince } = member;
  return {
    firstName,
    lastName,
    gender,
    groupId,
    householdId,
    phone,
    email,
    privileges,
    eligibility,
    publisherSince,
  };
}
