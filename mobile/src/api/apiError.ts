import { AxiosError } from 'axios';

import type { ErrorCode, FieldError } from './generated';
import { zProblem } from './generated/zod.gen';

/** The server's error codes, plus the two failures that have no response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

/** The rejection value of every failed API request. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];

  constructor(cause: AxiosError) {
    const problem = zProblem.safeParse(cause.response?.data).data;
    super(problem?.detail ?? cause.message);
    this.code = problem?.code ?? getTransportErrorCode(cause);
    this.status = cause.response?.status;
    this.fieldErrors = problem?.errors ?? [];
  }
}

function hasTimeoutElapsed(config: AxiosError['config']): boolean {
  if (!config?.sentAtMs || !config.timeout) return false;
  return Date.now() - config.sentAtMs >= config.timeout;
}

function getTransportErrorCode({ code, config, response }: AxiosError): ApiErrorCode {
  // A response without problem details comes from a proxy in front of the server.
  if (response) return 'service_unavailable';
  // React Native on Android reports a timeout as a network error.
  return code === AxiosError.ETIMEDOUT || hasTimeoutElapsed(config) ? 'timeout' : 'offline';
}

/** Returns the code of an ApiError, or undefined for any other value. */
export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Reports whether the server no longer shows the requested resource to the caller. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden', 'not_member');
}
