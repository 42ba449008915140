import type { ErrorBody, ErrorCode } from './schema';

/** `unreachable` is a timeout, a network failure, or a proxy answering for a server that is down. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  /** `body` is the server's answer; there is none when it was unreachable. */
  constructor(
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? `Server is unreachable (status: ${status ?? 'no response'})`);
    this.name = 'ApiError';
    this.code = body?.code ?? 'unreachable';
  }

  /** `data` is the parsed response body, which a proxy's error page makes anything. */
  static fromResponse(status: number, data: unknown): ApiError {
    const isErrorBody =
      typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
    return new ApiError(status, isErrorBody ? (data as ErrorBody) : undefined);
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
