import type { MutationDefinition, MutationRegistry } from '../sync/mutation';
import * as absences from './absences/mutations';
import * as admin from './admin/mutations';
import * as assignments from './assignments/mutations';
import * as duties from './duties/mutations';
import * as groups from './groups/mutations';
import * as notices from './notices/mutations';
import * as notifications from './notifications/mutations';
import * as people from './people/mutations';
import * as reports from './reports/mutations';
import * as schedules from './schedules/mutations';
import * as shifts from './shifts/mutations';
import * as territories from './territories/mutations';

/** Each of these modules exports mutation definitions and nothing else. */
const MUTATION_MODULES: Record<string, MutationDefinition<unknown>>[] = [
  absences,
  admin,
  assignments,
  duties,
  groups,
  notices,
  notifications,
  people,
  reports,
  schedules,
  shifts,
  territories,
];

export const MUTATION_REGISTRY: MutationRegistry = new Map(
  MUTATION_MODULES.flatMap(definitions => Object.values(definitions)).map(definition => [
    definition.type,
    definition,
  ]),
);
