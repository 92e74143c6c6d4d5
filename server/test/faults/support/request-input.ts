import type { Operation } from './openapi.ts';

export interface RequestInput {
  role?: string;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as the multipart field `file`. */
  file?: Buffer;
  /** Sent unchanged, in place of `body` and `file`. */
  raw?: { contentType: string; content: string; contentEncoding?: string };
}

function encodeComponent(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // A URL cannot hold a lone surrogate; these are its bytes in generalised UTF-8.
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

/** An array becomes a repeated parameter. */
function encodeQuery(query: Record<string, unknown>): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeComponent(item)}`))
    .join('&');
}

function encodeBody({ raw, file, body }: RequestInput) {
  const headers: Record<string, string> = {};
  if (raw) {
    headers['content-type'] = raw.contentType;
    if (raw.contentEncoding) headers['content-encoding'] = raw.contentEncoding;
    return { headers, body: raw.content };
  }
  if (file) {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(file)]), 'upload');
    return { headers, body: form };
  }
  if (body !== undefined) headers['content-type'] = 'application/json';
  return { headers, body: JSON.stringify(body) };
}

export function encodeRequest(operation: Operation, input: RequestInput) {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeComponent(input.params[name] ?? null),
  );
  return { path: `${path}?${encodeQuery(input.query)}`, ...encodeBody(input) };
}
