import type { ApiClient } from '../../../api/client';
import type { Schemas } from '../../../api/types';

/** Returns a `wrapApi` option that answers the talk history route with `page`. */
export function answerTalkRequests(page: Schemas['TalkPage']) {
  return (api: ApiClient): Partial<ApiClient> => ({
    send: (request =>
      request.url === '/parts/talks' ? Promise.resolve(page) : api.send(request)) as ApiClient['send'],
  });
}
