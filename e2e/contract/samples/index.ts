import type { Clients } from '../support/congregation';
import type { Client } from '../support/Client';
import type { Random } from '../support/Random';
import { MESSAGE_SAMPLES } from './messages';
import { MINISTRY_SAMPLES } from './ministry';
import { ONLINE_SAMPLES } from './online';
import { PEOPLE_SAMPLES } from './people';
import { REPORT_SAMPLES } from './reports';
import type { Sample } from './sample';
import { SCHEDULE_SAMPLES } from './schedules';

/** In this order, each of them succeeds on the demo congregation. */
export const MUTATION_SAMPLES = [
  ...SCHEDULE_SAMPLES,
  ...MINISTRY_SAMPLES,
  ...REPORT_SAMPLES,
  ...MESSAGE_SAMPLES,
  ...PEOPLE_SAMPLES,
];

export const ALL_SAMPLES = [...MUTATION_SAMPLES, ...ONLINE_SAMPLES];

export interface PreparedSample extends ReturnType<Sample['build']> {
  author: Client;
}

/** Syncs the sample's author, and builds the sample from their data. */
export async function prepareSample(
  sample: Sample,
  clients: Clients,
  random: Random,
): Promise<PreparedSample> {
  const author = clients[sample.author ?? 'admin'];
  const context = {
    tables: await author.synchronize(),
    random,
    adminId: clients.admin.options.personId,
    elderId: clients.elder.options.personId,
    publisherId: clients.publisher.options.personId,
  };
  return { author, ...sample.build(context) };
}
