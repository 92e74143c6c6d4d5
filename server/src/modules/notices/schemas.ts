import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.ts';

const groupTypeSchema = z.enum(['program', 'class', 'team']);

export type GroupType = z.infer<typeof groupTypeSchema>;

export const audienceInputSchema = z.object({
  audienceType: z.enum(['everyone', ...groupTypeSchema.options]).meta({ id: 'AudienceType' }),
  audienceId: idSchema.optional().meta({ description: 'Required unless audienceType is everyone' }),
});

export type AudienceInput = z.infer<typeof audienceInputSchema>;

export const noticeInputSchema = audienceInputSchema
  .extend({
    title: createTextSchema(120),
    body: createTextSchema(1000),
    requestId: idSchema
      .optional()
      .meta({ description: 'Chosen by the client, so that a repeated request is sent once' }),
  })
  .meta({ id: 'NoticeInput' });

export type NoticeInput = z.infer<typeof noticeInputSchema>;

export const audienceSummarySchema = z
  .object({ name: z.string(), recipientCount: z.int() })
  .meta({ id: 'AudienceSummary' });

export const groupQuerySchema = z.object({
  type: groupTypeSchema,
  search: createTextSchema(100, 0).default(''),
});

export type GroupQuery = z.infer<typeof groupQuerySchema>;

export const groupListSchema = z.object({
  items: z.array(
    z.object({ id: idSchema, name: z.string(), caption: z.string() }).meta({ id: 'NoticeGroup' }),
  ),
  hasMore: z.boolean().meta({ description: 'True if a narrower search would find other groups' }),
});
