import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { problemCodes, routes } from '../src/registry.ts';

const document = createOpenApiDocument(routes, problemCodes);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
