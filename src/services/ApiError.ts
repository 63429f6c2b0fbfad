import type { ApiSchemas } from '@/types/api';

/** The server's codes, plus those for a request that got no response. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'network_error' | 'timeout' | 'cancelled';

interface ResponseDetails {
  status?: number;
  retryAfterSeconds?: number;
  /** True if the provider set the safety flag before it failed. */
  safetyFlag?: boolean;
}

/** A failed request. Unlike an axios error, it holds neither the request body nor the token. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: ResponseDetails = {},
  ) {
    super(`The API request failed with code ${code}.`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
