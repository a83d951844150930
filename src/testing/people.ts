import type { ApiClient } from '../api/client';
import type { ApiRequest } from '../api/request';
import { getFullName } from '../lib/names';
import { getTestCongregation } from './renderScreen';

export function getPersonId(fullName: string): string {
  return Object.values(getTestCongregation().tables.people).filter(
    person => getFullName(person) === fullName,
  )[0].id;
}

/** Returns a `wrapApi` option that passes each online-only request to `respond`. */
export function answerRequests(
  respond: (request: ApiRequest) => unknown,
): (api: ApiClient) => Partial<ApiClient> {
  return api => ({
    send: async <Response>(request: ApiRequest<Response>) =>
      request.url === '/sync' ? api.send(request) : (respond(request) as Response),
  });
}

/** Answers `POST /personal-codes` with the same code for everyone. */
export function respondWithCodes({ body }: ApiRequest): object {
  const { personIds } = body as { personIds: string[] };
  return { codesByPersonId: Object.fromEntries(personIds.map(id => [id, 'K7QM4XPD'])) };
}
