import type { ApiClient } from '../../api/client';
import { AppError } from '../../api/errors';

export const NETWORK_ERROR = new AppError('network_error', 'The request got no response.');

export function createApiError(status: number, code: string, details = {}): AppError {
  return new AppError(code, `HTTP ${status}`, { status, details });
}

/** Wraps an in-memory client so that a test can make it fail. Like the server, it applies each key once. */
export function createUnreliableApi(api: ApiClient) {
  const results = new Map<string, Awaited<ReturnType<ApiClient['sendMutation']>>>();
  const faults = {
    /** Fails every request. */
    error: undefined as AppError | undefined,
    /** Each fails one mutation, before it is applied. */
    mutationErrors: [] as AppError[],
    /** Applies mutations, then fails as if the response were lost. */
    isResponseLost: false,
  };
  const client = {
    send: jest.fn(request =>
      faults.error ? Promise.reject(faults.error) : api.send(request),
    ) as ApiClient['send'],
    sendMutation: jest.fn<ReturnType<ApiClient['sendMutation']>, Parameters<ApiClient['sendMutation']>>(
      async (request, mutation) => {
        const error = faults.error ?? faults.mutationErrors.shift();
        if (error) {
          throw error;
        }
        const result = results.get(mutation.id) ?? (await api.sendMutation(request, mutation));
        results.set(mutation.id, result);
        if (faults.isResponseLost) {
          throw NETWORK_ERROR;
        }
        return result;
      },
    ),
  };
  return { client, faults, getAppliedCount: () => results.size };
}
