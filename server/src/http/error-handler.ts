import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../database/errors.ts';
import { httpProblems, Problem } from './problem.ts';

/** Express and its body parsers mark a client's mistake with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | undefined {
  if (error instanceof MulterError) return error.code === 'LIMIT_FILE_SIZE' ? 413 : 400;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413) {
    return httpProblems.create('payload_too_large', 'request body exceeds the size limit');
  }
  if (clientErrorStatus) {
    return httpProblems.create('malformed_request', 'request URL or body cannot be decoded');
  }
  if (isTransientDatabaseError(error)) {
    return httpProblems.create('service_unavailable', 'database is unavailable or busy');
  }
  return httpProblems.create('internal_error', 'unexpected error; see the server log');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, values, errors } = toProblem(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, values, errors });
  };
}
