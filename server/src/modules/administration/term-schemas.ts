import { z } from 'zod';
import { dateSchema, idSchema, inputDateSchema } from '../../http/schemas.ts';
import { createDateRangeChecks, runWhenValid } from './input-checks.ts';
import { administrationProblems } from './problems.ts';
import { nameSchema } from './schemas.ts';

const MAX_TERM_DAY_COUNT = 366;

export const termInputSchema = z
  .object({
    name: nameSchema,
    startDate: inputDateSchema,
    endDate: inputDateSchema,
    closureDates: z.array(inputDateSchema).max(100).default([]),
  })
  .check(...createDateRangeChecks(MAX_TERM_DAY_COUNT))
  .refine(
    (term) => term.closureDates.every((date) => date >= term.startDate && date <= term.endDate),
    {
      ...administrationProblems.createIssue(
        'closure_outside_term',
        'every closure date must be between startDate and endDate',
        'closureDates',
      ),
      ...runWhenValid('startDate', 'endDate', 'closureDates'),
    },
  )
  .meta({ id: 'TermInput' });

export const adminTermSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    closureDates: z.array(dateSchema),
    weekCount: z.int(),
    classCount: z.int(),
    status: z.enum(['upcoming', 'current', 'finished', 'archived']),
  })
  .meta({ id: 'AdminTerm' });

export const termUpdateSchema = z
  .object({
    id: idSchema,
    addedSessionCount: z.int(),
    removedSessionCount: z.int(),
    keptSessionCount: z.int().meta({ description: 'Due for removal, but attendance is marked' }),
  })
  .meta({ id: 'AdminTermUpdate' });

export const classCopyInputSchema = z.object({ sourceTermId: idSchema });

export const classCopyResultSchema = z
  .object({
    copiedCount: z.int(),
    skippedCount: z.int().meta({ description: 'Already in the term, or with no date in it' }),
    reassignedCount: z
      .int()
      .meta({ description: 'Copies assigned to the caller because their coach has left' }),
  })
  .meta({ id: 'ClassCopyResult' });

export type TermInput = z.output<typeof termInputSchema>;
