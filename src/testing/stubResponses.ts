import type { ApiClient } from '../api/client';
import type { ApiRequest } from '../api/request';

/** Handlers by "method url", such as "post /auth/mfa". Each receives the request's body or query. */
export type ResponseStubs = Record<string, (input: never) => unknown>;

/** Returns a `wrapApi` that answers the requests in `stubs`, and passes the others to the in-memory server. */
export function stubResponses(stubs: ResponseStubs): (api: ApiClient) => Pick<ApiClient, 'send'> {
  return api => ({
    async send<Response>(request: ApiRequest<Response>) {
      const handler = stubs[`${request.method} ${request.url}`];
      return handler ? (handler((request.body ?? request.query) as never) as Response) : api.send(request);
    },
  });
}
