import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { parseInput } from './parse-input.ts';
import { httpProblems } from './problem.ts';
import type { Route, RouteInput } from './route.ts';
import { idSchema } from './schemas.ts';

const MAX_JSON_BODY_SIZE = 256 * 1024;
const NO_BYTES = Buffer.alloc(0);

function createMultipartParser(maxSize: number): RequestHandler {
  const parse = multer({ limits: { fileSize: maxSize, files: 1, fields: 0 } }).single('file');
  return (request, response, next) =>
    parse(request, response, (error?: unknown) => {
      if (error instanceof MulterError) return next(error);
      if (error) return next(httpProblems.create('malformed_request', 'invalid multipart body'));
      if (request.file) return next();
      next(httpProblems.createForField('file', 'required', 'multipart field "file" is missing'));
    });
}

function createBodyParser({ body, bytes }: Route): RequestHandler | undefined {
  if (bytes?.encoding === 'multipart') return createMultipartParser(bytes.maxSize);
  if (bytes?.encoding === 'raw') return express.raw({ type: () => true, limit: bytes.maxSize });
  return body && express.json({ limit: MAX_JSON_BODY_SIZE });
}

function parsePathParameters(request: Request): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const result = idSchema.safeParse(value);
    if (!result.success) throw httpProblems.create('not_found', `${name} is not a UUID`);
    params[name] = result.data;
  }
  return params;
}

/** Returns the function that reads and validates a request of `route`. */
export function createInputReader(route: Route) {
  const bodyParser = createBodyParser(route);
  const parseBody = bodyParser && promisify(bodyParser);

  return async (
    request: Request,
    response: Response,
  ): Promise<RouteInput<string, Record<string, unknown>>> => {
    const params = parsePathParameters(request);
    await parseBody?.(request, response);
    return {
      params,
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body),
      bytes: request.file?.buffer ?? (Buffer.isBuffer(request.body) ? request.body : NO_BYTES),
      headers: request.headers,
      ipAddress: request.ip ?? '',
    };
  };
}
