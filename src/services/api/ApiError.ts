import { isAxiosError } from 'axios';
import type { Schema } from './types';

export type ErrorCode = Schema<'ProblemCode'> | 'offline' | 'timeout';

export type ErrorValues = Schema<'Problem'>['values'];

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** 0 when no response arrived. */
    readonly status: number,
    detail: string,
    readonly values: ErrorValues = {},
    readonly fieldErrors: Schema<'FieldError'>[] = [],
  ) {
    super(detail);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Schema<'Problem'>> | null>(error)) {
    return new ApiError('internal_error', 0, String(error));
  }
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline', 0, error.message);
  }
  // A response without a code comes from a proxy in front of the API.
  const { status, data: problem } = error.response;
  const code = problem?.code ?? (status === 413 ? 'payload_too_large' : 'service_unavailable');
  return new ApiError(
    code,
    status,
    problem?.detail ?? error.message,
    problem?.values,
    problem?.errors,
  );
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
