import { readFileSync } from 'node:fs';

import type { ApiRequest } from '../../../src/api/request';

export interface Route {
  method: string;
  template: string;
}

const { paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8')) as {
  paths: Record<string, object>;
};

export const ROUTES: Route[] = Object.entries(paths).flatMap(([template, operations]) =>
  Object.keys(operations).map(method => ({ method, template })),
);

export function isRequestTo({ method, template }: Route, request: ApiRequest): boolean {
  return (
    request.method === method && new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(request.url)
  );
}
