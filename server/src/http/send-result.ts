import type { Response } from 'express';
import { formatVenueInstant } from '../time/venue-time.ts';
import { fileResponseSchema, type Route } from './route.ts';
import { noContentSchema } from './schemas.ts';

/** Replaces each Date in `value`, in place, with its text in the venue's offset. */
function replaceInstants(value: unknown, timeZone: string): void {
  if (typeof value !== 'object' || value === null) return;
  const container = value as Record<string, unknown>;
  for (const key in container) {
    const member = container[key];
    if (typeof member !== 'object') continue;
    if (member instanceof Date) container[key] = formatVenueInstant(member, timeZone);
    else replaceInstants(member, timeZone);
  }
}

function sendFile(response: Response, result: unknown): void {
  const { content, contentType, fileName, cacheControl } = fileResponseSchema.parse(result);
  if (fileName) response.attachment(fileName);
  if (cacheControl) response.set('Cache-Control', cacheControl);
  response.type(contentType).send(content);
}

export function sendResult(response: Response, route: Route, result: unknown, timeZone: string) {
  response.set('Cache-Control', 'no-store');
  if (route.response === noContentSchema) {
    response.status(204).end();
  } else if (route.response === fileResponseSchema) {
    sendFile(response, result);
  } else {
    const body = route.response.parse(result);
    replaceInstants(body, timeZone);
    response.json(body);
  }
}
