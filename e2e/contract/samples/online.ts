import { type ApiRequest, buildRequest } from '../../../src/api/request';
import { pickOtherProfile, type Sample, type SampleContext } from './sample';

function defineRequest(name: string, buildSampleRequest: (context: SampleContext) => ApiRequest): Sample {
  return { name, build: context => ({ request: buildSampleRequest(context) }) };
}

function pickPath(context: SampleContext, role: string): { path: { person_id: string } } {
  return { path: { person_id: pickOtherProfile(context, profile => profile.role === role).id } };
}

/** Writes that name a person and have no mutation. */
export const ONLINE_SAMPLES = [
  defineRequest('issue a personal code', context =>
    buildRequest('post', '/personal-codes', { body: { personIds: [pickOtherProfile(context).id] } }),
  ),
  defineRequest('promote to admin', context =>
    buildRequest('put', '/people/{person_id}/role', {
      ...pickPath(context, 'elder'),
      body: { role: 'admin' },
    }),
  ),
  defineRequest('reset the second step', context =>
    buildRequest('post', '/people/{person_id}/second-step-reset', pickPath(context, 'admin')),
  ),
  defineRequest('deactivate', context =>
    buildRequest('post', '/people/{person_id}/deactivation', pickPath(context, 'publisher')),
  ),
  defineRequest('reactivate', ({ tables, random }) => {
    const { id } = random.pickRecord(tables.people, ({ active, isErased }) => !active && !isErased);
    return buildRequest('delete', '/people/{person_id}/deactivation', { path: { person_id: id } });
  }),
  defineRequest('erase', context =>
    buildRequest('post', '/people/{person_id}/erasure', pickPath(context, 'elder')),
  ),
];
