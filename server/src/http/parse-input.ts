import type { z } from 'zod';
import { Problem, type FieldError } from './problem.ts';

const MAX_FIELD_ERROR_COUNT = 50;

function classifyIssue(issue: z.core.$ZodIssue): Pick<FieldError, 'code' | 'limit'> {
  if (issue.code === 'custom' && issue.params?.code) return { code: String(issue.params.code) };
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_small') {
    const code = issue.origin === 'string' ? 'too_short' : 'too_small';
    return { code, limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : 'too_big';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return { code: 'invalid_email' };
  return { code: 'invalid' };
}

/** Returns the parsed `input`, or throws `validation_failed` with an error for each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const errors = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
    field: issue.path.join('.'),
    detail: issue.message,
    ...classifyIssue(issue),
  }));
  const detail = errors.map((error) => `${error.field || 'input'}: ${error.detail}`).join('; ');
  throw new Problem(422, 'validation_failed', detail, {}, errors);
}
