import type { SeedIds } from './extra-records.ts';
import { resolveSchema, type Operation, type Schema } from './openapi.ts';
import type { RequestInput } from './request-input.ts';
import { createValidValue } from './valid-inputs.ts';

export interface InputVariant {
  description: string;
  input: RequestInput;
}

type FieldPath = (string | number)[];

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const UNKNOWN_ID = '3f2b8c1e-7a4d-4e6f-9b0a-5c8d7e6f1a2b';
const WRONG_TYPED_VALUES = [null, undefined, true, -1, 1e308, 'text', '', [], [[]], { length: 1 }];
const UNUSUAL_TEXTS = ['a\0b', 'a\ud800', 'O\'Brien 🏊‍♀️ \\ %_ <b>"', ' '];

const VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ['2027-02-30', '0000-01-01', '9999-12-31', '1900-01-01', '2100-12-31'],
  'date-time': [
    '2027-02-30T09:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999999-23:59',
  ],
  email: ["O'Brien@Example.com", 'priya@example.com', `${'a'.repeat(300)}@example.com`],
  uri: ['javascript:alert(1)', 'tumbleturn://a\0b', 'tumbleturn://\ud800'],
};

/** Values at and beyond the limits of `schema`, derived from its `validValue`. */
function listEdgeValues(schema: Schema, validValue: unknown): unknown[] {
  if (schema.enum) return [...schema.enum.slice(1), 'constructor'];
  if (schema.format === 'uuid') return [UNKNOWN_ID, '\0'];
  if (schema.format) return VALUES_BY_FORMAT[schema.format] ?? [];
  if (schema.pattern) return ['24:00', '00:00', '23:59'];
  if (schema.type === 'boolean') return [!validValue];
  if (schema.type === 'string') {
    const { maxLength = 1000 } = schema;
    return [...UNUSUAL_TEXTS, '界'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
  }
  if (schema.type === 'array') {
    const [item] = validValue as unknown[];
    return [[], [item, item], Array((schema.maxItems ?? 1000) + 1).fill(item)];
  }
  if (schema.type === 'object') return [{}];
  return [schema.minimum ?? 0, schema.maximum ?? 0, 2 ** 31, 1.5];
}

/** Every field below `schema`, at any depth. Of an array, only the first item. */
function listFields(schema: Schema, path: FieldPath): { path: FieldPath; schema: Schema }[] {
  const children = schema.items
    ? [[0, schema.items] as const]
    : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]) => {
    const field = { path: [...path, key], schema: resolveSchema(child) };
    return [field, ...listFields(field.schema, field.path)];
  });
}

/** A copy of `parent` with `value` at `path`. An absent optional parent gets a valid value first. */
function replaceField(
  parent: unknown,
  schema: Schema,
  [key, ...remainingPath]: FieldPath,
  value: unknown,
  ids: SeedIds,
): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(parent) as Record<string | number, unknown>;
  const childSchema = resolveSchema(schema.items ?? schema.properties![key]!);
  const child = copy[key] ?? createValidValue(childSchema, String(key), ids);
  copy[key] = replaceField(child, childSchema, remainingPath, value, ids);
  return copy;
}

/** Copies of `validInput` with one field changed. The wrong-typed values rotate over the fields. */
function listFieldVariants({ inputSchema }: Operation, validInput: RequestInput, ids: SeedIds) {
  const fields = listFields(inputSchema, []).filter(({ path }) => path.length > 1);
  return fields.flatMap(({ path, schema }, fieldIndex) => {
    const fieldName = path.findLast((key) => typeof key === 'string')!.replace(/Ids$/, 'Id');
    const validValue =
      path.reduce<unknown>((parent, key) => Reflect.get(Object(parent), key), validInput) ??
      createValidValue(schema, fieldName, ids);
    const wrongTypedValue = WRONG_TYPED_VALUES[fieldIndex % WRONG_TYPED_VALUES.length];
    return [...listEdgeValues(schema, validValue), wrongTypedValue].map((value) => ({
      description: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`,
      input: replaceField(validInput, inputSchema, path, value, ids) as RequestInput,
    }));
  });
}

const createJsonBody = (content: string) => ({ raw: { contentType: 'application/json', content } });

const MALFORMED_BODIES: Record<string, Partial<RequestInput>> = {
  'no body': { body: undefined, file: undefined },
  'truncated JSON': createJsonBody('{"name": "An'),
  'an array nested 20,000 deep': createJsonBody('['.repeat(20_000) + ']'.repeat(20_000)),
  '300 KB of JSON': createJsonBody(JSON.stringify('a'.repeat(300_000))),
  'invalid gzip': { raw: { ...createJsonBody('{}').raw, contentEncoding: 'gzip' } },
  'a truncated multipart body': {
    raw: { contentType: 'multipart/form-data; boundary=x', content: '--x\r\nContent-Dispo' },
  },
};

function listFileVariants(validFile: Buffer): Record<string, Partial<RequestInput>> {
  const appendText = (text: string) => ({ file: Buffer.concat([validFile, Buffer.from(text)]) });
  return {
    'an empty file': { file: Buffer.alloc(0) },
    'a truncated file': { file: validFile.subarray(0, 45) },
    'a binary file': { file: Buffer.alloc(1000, Buffer.from([0x00, 0xff, 0x22, 0xed, 0x0a])) },
    'a 30 MB file': { file: Buffer.alloc(30_000_000) },
    'a row with an impossible date': appendText('\n99999999999,30/2/0000,25:61,Eastgate,Westgate'),
    'a row with unusual names': appendText(`\n31,7/3/27,9am,O'Brien 🏊\0,${'界'.repeat(2000)}`),
  };
}

/** A copy of `input` in which every UUID is in upper case. */
export function toUpperCaseIds(input: RequestInput): RequestInput {
  const { params, query, body } = input;
  const text = JSON.stringify({ params, query, body });
  return { ...input, ...JSON.parse(text.replaceAll(UUID_PATTERN, (id) => id.toUpperCase())) };
}

/** The malformed, oversized, wrong-typed and unusual inputs of `operation`. The list is not random. */
export function listInputVariants(
  operation: Operation,
  validInput: RequestInput,
  ids: SeedIds,
): InputVariant[] {
  const bodyChanges = {
    ...(operation.contentType && MALFORMED_BODIES),
    ...(validInput.file && listFileVariants(validInput.file)),
  };
  return [
    ...listFieldVariants(operation, validInput, ids),
    ...Object.entries(bodyChanges).map(([description, change]) => ({
      description,
      input: { ...validInput, ...change },
    })),
  ];
}
