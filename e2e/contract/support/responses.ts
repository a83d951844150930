import { AppError } from '../../../src/api/errors';

/** Resolves to 200 or to the status of the server's refusal. Any other failure is rethrown. */
export async function getStatus(response: Promise<unknown>): Promise<number> {
  try {
    await response;
    return 200;
  } catch (error) {
    if (error instanceof AppError && error.status >= 400 && error.status < 500) {
      return error.status;
    }
    throw error;
  }
}
