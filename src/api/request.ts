import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathsWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];

// The outer condition distributes over operations, which keeps the type small enough to check.
type Options<Operation> = Operation extends unknown
  ? (Operation extends { parameters: { path: infer Path } } ? { path: Path } : object) &
      (Operation extends { parameters: { query?: infer Query } } ? { query?: Query } : object) &
      (Operation extends { requestBody: { content: { 'application/json': infer Body } } }
        ? { body: Body }
        : object)
  : never;

type ResponseOf<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

export interface ApiRequest<Response = unknown> {
  method: Method;
  url: string;
  query?: object;
  body?: unknown;
  /** Never set; it carries the response's type. */
  response?: Response;
}

/** Builds a request whose path, parameters, body and response are checked against the OpenAPI file. */
export function buildRequest<M extends Method, P extends PathsWith<M>>(
  method: M,
  pathTemplate: P,
  options: Options<paths[P][M]>,
): ApiRequest<ResponseOf<paths[P][M]>> {
  const {
    path = {},
    query,
    body,
  } = options as { path?: Record<string, string>; query?: object; body?: unknown };
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return { method, url, query, body };
}
