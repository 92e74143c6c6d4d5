import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header and no query string: they hold tokens and the names that staff search for. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const message = response.writableEnded ? 'request completed' : 'request aborted';
      logger.info({ method, path, status: response.statusCode, durationMs }, message);
    });
    next();
  };
}
