/** A failure in the server's error shape. `status` is 0 if there was no response. */
export interface ErrorInfo {
  status: number;
  code: string;
  details: Record<string, unknown>;
}

/** A failure whose `code` has a translation under `errors`. */
export class AppError extends Error implements ErrorInfo {
  readonly code: string;
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(code: string, message: string, { status = 0, details = {} }: Partial<ErrorInfo> = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function getErrorInfo(error: unknown): ErrorInfo {
  return error instanceof AppError
    ? { status: error.status, code: error.code, details: error.details }
    : { status: 0, code: 'unknown', details: {} };
}
