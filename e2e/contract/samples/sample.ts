import type { ApiRequest } from '../../../src/api/request';
import type { Schemas } from '../../../src/api/types';
import type { MutationDefinition } from '../../../src/sync/mutation';
import type { CollectionName, Tables } from '../../../src/sync/tables';
import { NOW } from '../../support/fixtures';
import type { Random } from '../support/Random';

export const TODAY = NOW.slice(0, 10);

export interface SampleContext {
  /** What the sample's author has synced. */
  tables: Tables;
  random: Random;
  publisherId: string;
  elderId: string;
  adminId: string;
}

interface SampleOptions {
  /** Who sends it. The default is the admin. */
  author?: 'admin' | 'publisher';
  /** Where the server changes further records than the reducer, apart from notifications and reminders. */
  sideEffects?: CollectionName[];
}

/** Builds a valid write from the current data. Throws `NoCandidateError` if no record suits it. */
export interface Sample extends SampleOptions {
  /** The mutation's type, if there is a mutation. */
  name: string;
  build: (context: SampleContext) => { request: ApiRequest; payload?: unknown };
}

export function defineSample<Payload>(
  definition: MutationDefinition<Payload>,
  buildPayload: (context: SampleContext) => NoInfer<Payload>,
  options: SampleOptions = {},
): Sample {
  return {
    ...options,
    name: definition.type,
    build(context) {
      const payload = buildPayload(context);
      return { request: definition.buildRequest(payload), payload };
    },
  };
}

export function getCongregationRecord({ tables }: SampleContext): Schemas['CongregationRecord'] {
  return Object.values(tables.congregations)[0];
}

/** Picks an active person who has no login in the tests. */
export function pickOtherProfile(
  { tables, random, publisherId, elderId, adminId }: SampleContext,
  isMatch: (profile: Schemas['ProfileRecord']) => unknown = () => true,
): Schemas['ProfileRecord'] {
  return random.pickRecord(
    tables.profiles,
    profile =>
      tables.people[profile.id].active &&
      ![publisherId, elderId, adminId].includes(profile.id) &&
      isMatch(profile),
  );
}

export function pickEligibleId(context: SampleContext, eligibility: Schemas['Eligibility']): string {
  return pickOtherProfile(context, profile => profile.eligibility.includes(eligibility)).id;
}
