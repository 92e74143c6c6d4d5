import { z } from 'zod';

export interface FieldError {
  /** The path of the input field, joined with dots. */
  field: string;
  code: string;
  detail: string;
  /** The bound that a too_short, too_long, too_small or too_big value crossed. */
  limit?: number;
}

/** Values that the app inserts into its wording of a problem, such as `className`. */
export type ProblemValues = Record<string, string | number>;

/** An error that is sent to the client as RFC 9457 problem details. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly values: ProblemValues = {},
    readonly errors: FieldError[] = [],
  ) {
    super(detail);
  }
}

/** Declares a module's problem codes with their HTTP statuses. */
export function defineProblems<Code extends string>(statusByCode: Record<Code, number>) {
  return {
    codes: Object.keys(statusByCode),

    create(code: Code, detail: string, values?: ProblemValues): Problem {
      return new Problem(statusByCode[code], code, detail, values);
    },

    /** A problem that the app shows at the input named `field`. */
    createForField(field: string, code: Code, detail: string, values?: ProblemValues): Problem {
      return new Problem(statusByCode[code], code, detail, values, [{ field, code, detail }]);
    },

    /** The second argument of zod's `refine`. `field` is for a refinement of a whole object. */
    createIssue(code: Code, detail: string, field?: string) {
      return { error: detail, params: { code }, path: field ? [field] : [] };
    },
  };
}

export const httpProblems = defineProblems({
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  email_unconfirmed: 403,
  not_found: 404,
  payload_too_large: 413,
  validation_failed: 422,
  required: 422,
  invalid: 422,
  too_short: 422,
  too_long: 422,
  too_small: 422,
  too_big: 422,
  invalid_email: 422,
  invalid_mobile: 422,
  invalid_phone: 422,
  end_before_start: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
});

/** Returns `record`, or throws the 404 that an unknown ID and another user's record share. */
export function requireFound<T>(record: T | null | undefined, entityName: string): T {
  if (record === null || record === undefined) {
    throw httpProblems.create('not_found', `${entityName} does not exist`);
  }
  return record;
}

export function createProblemSchema(codes: string[]) {
  const codeSchema = z.enum([...new Set(codes)].sort()).meta({ id: 'ProblemCode' });
  const fieldErrorSchema = z
    .object({
      field: z.string(),
      code: codeSchema,
      detail: z.string(),
      limit: z.number().optional(),
    })
    .meta({ id: 'FieldError' });
  return z
    .object({
      title: z.string(),
      status: z.int(),
      code: codeSchema,
      detail: z.string(),
      values: z.record(z.string(), z.union([z.string(), z.number()])),
      errors: z.array(fieldErrorSchema),
    })
    .meta({ id: 'Problem' });
}
