import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { version as appVersion } from '../../package.json';
import { AppError } from './errors';
import type { ApiRequest } from './request';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type WriteResult = Schemas['WriteResult'];

/** One edit by the user, in the form in which the queue stores it. */
export interface Mutation {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  type: string;
  payload: unknown;
  /** The congregation version on which the user based the edit. */
  baseVersion: number;
  createdAt: number;
}

/** Implemented over HTTP here, and in memory by the demo. Every failure is an `AppError`. */
export interface ApiClient {
  send: <Response>(request: ApiRequest<Response>) => Promise<Response>;
  sendMutation: (request: ApiRequest, mutation: Mutation) => Promise<WriteResult>;
}

function convertError(error: unknown): AppError {
  const response = isAxiosError<Partial<Schemas['ErrorResponse']> | null>(error) ? error.response : undefined;
  if (!response) {
    return new AppError('network_error', 'The request got no response.');
  }
  const { code, message = `HTTP ${response.status}`, details } = response.data ?? {};
  // A response without `code` comes from a proxy or a captive portal, so the server has not judged the request.
  return code
    ? new AppError(code, message, { status: response.status, details })
    : new AppError('server_unavailable', message, { status: 502 });
}

export function createHttpClient(options: { apiUrl: string; deviceId: string; token?: string }): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    headers: {
      'X-App-Version': appVersion,
      'X-Device-Id': options.deviceId,
      ...(options.token && { Authorization: `Bearer ${options.token}` }),
    },
  });

  async function send<Response>(
    request: ApiRequest<Response>,
    config: AxiosRequestConfig = {},
  ): Promise<Response> {
    const { method, url, query, body } = request;
    try {
      return (await http.request<Response>({ method, url, params: query, data: body, ...config })).data;
    } catch (error) {
      throw convertError(error);
    }
  }

  return {
    send: request => send(request),
    sendMutation: (request, { id, baseVersion }) =>
      send(request as ApiRequest<WriteResult>, {
        params: { ...request.query, baseVersion },
        headers: { 'Idempotency-Key': id },
      }),
  };
}
