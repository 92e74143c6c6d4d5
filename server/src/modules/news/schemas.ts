import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { eventSchema } from '../events/schemas.ts';

const MAX_BODY_LENGTH = 10_000;

const imageUrlSchema = z.string().meta({ description: "A path relative to the API's address" });

export const postSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    excerpt: z.string(),
    bodyHtml: z.string(),
    imageUrl: imageUrlSchema.nullable(),
    pinned: z.boolean(),
    publishedAt: instantSchema,
    isRead: z.boolean(),
    event: eventSchema.nullable(),
  })
  .meta({ id: 'NewsPost' });

export const editablePostSchema = postSchema
  .extend({ body: z.string().meta({ description: 'Markdown' }), imageId: idSchema.nullable() })
  .meta({ id: 'EditableNewsPost' });

export const postInputSchema = z
  .object({
    title: createTextSchema(120),
    body: createTextSchema(MAX_BODY_LENGTH).meta({ description: 'Markdown' }),
    imageId: idSchema.nullable().default(null),
    pinned: z.boolean().default(false),
    eventId: idSchema.nullable().default(null),
  })
  .meta({ id: 'NewsPostInput' });

export const newPostSchema = postInputSchema.extend({
  id: idSchema
    .optional()
    .meta({ description: 'Chosen by the client, so that a repeated request publishes once' }),
});

export type NewPost = z.infer<typeof newPostSchema>;

export type PostInput = z.infer<typeof postInputSchema>;

export const previewInputSchema = z.object({ body: createTextSchema(MAX_BODY_LENGTH, 0) });

export const previewSchema = z.object({ bodyHtml: z.string() });

export const imageSchema = z
  .object({ id: idSchema, url: imageUrlSchema })
  .meta({ id: 'NewsImage' });
