import type { DrawColumn, DrawError } from './schemas.ts';

const MAX_REPORTED_VALUE_LENGTH = 80;

/** A fault in the uploaded file. The preview reports it; it is never an HTTP error. */
export class ReadError extends Error {
  constructor(
    readonly code: DrawError['code'],
    readonly column: DrawColumn | null = null,
    readonly value = '',
    readonly rowNumber: number | null = null,
  ) {
    super(`${code} in column ${column}`);
  }
}

/** Rethrows anything but a ReadError. */
export function toDrawError(error: unknown, rowNumber: number | null = null): DrawError {
  if (!(error instanceof ReadError)) throw error;
  return {
    rowNumber: error.rowNumber ?? rowNumber,
    code: error.code,
    column: error.column,
    value: error.value.slice(0, MAX_REPORTED_VALUE_LENGTH),
  };
}
