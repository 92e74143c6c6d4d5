import { readFileSync } from 'node:fs';

/** The part of JSON Schema that request schemas in openapi.json use. */
export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  type?: string | string[];
  const?: unknown;
  enum?: unknown[];
  format?: string;
  pattern?: string;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OperationObject {
  security: { bearerToken: string[] }[];
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
  /** Such as 'GET /children/{childId}'. */
  name: string;
  method: string;
  path: string;
  /** Empty for a public operation. */
  roles: string[];
  /** An object schema with the properties `params`, `query` and, for JSON, `body`. */
  inputSchema: Schema;
  contentType?: string;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));

/** Follows a reference. Of a union, returns the last member that is not null. */
export function resolveSchema(schema: Schema): Schema {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/')[3]!]!);
  const member = (schema.anyOf ?? schema.oneOf)?.findLast(({ type }) => type !== 'null');
  return member ? resolveSchema(member) : { ...schema, type: [schema.type].flat()[0] };
}

function createParameterSchema({ parameters = [] }: OperationObject, location: string): Schema {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

function createOperation(method: string, path: string, operation: OperationObject): Operation {
  const content = operation.requestBody?.content ?? {};
  const bodySchema = content['application/json']?.schema;
  const properties = {
    params: createParameterSchema(operation, 'path'),
    query: createParameterSchema(operation, 'query'),
    ...(bodySchema && { body: bodySchema }),
  };
  return {
    name: `${method} ${path}`,
    method,
    path,
    roles: operation.security[0]?.bearerToken ?? [],
    inputSchema: { type: 'object', properties, required: Object.keys(properties) },
    contentType: Object.keys(content)[0],
  };
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) =>
    createOperation(method.toUpperCase(), path, operation),
  ),
);
