import pg from 'pg';

/** SQLSTATE classes: connection, transaction rollback, resources, lock timeout, shutdown. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55P03|57)/;
const CONNECTION_ERROR_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|connection error|timeout exceeded when trying to connect/;

/** True if the same statement can succeed later without any change to the request. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return CONNECTION_ERROR_PATTERN.test(`${(error as NodeJS.ErrnoException).code} ${error.message}`);
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
