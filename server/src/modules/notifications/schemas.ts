import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';

/** Longer than any APNs or FCM token, and short enough for a B-tree index entry. */
const MAX_DEVICE_TOKEN_LENGTH = 512;

const subjectSchema = z
  .object({
    type: z.enum([
      'child',
      'enrolment',
      'class',
      'camp',
      'invoice',
      'mandate',
      'match',
      'team',
      'news_post',
      'event',
    ]),
    id: idSchema,
  })
  .meta({ id: 'NotificationSubject' });

export const notificationSchema = z
  .object({
    id: idSchema,
    category: z
      .enum(['news', 'events', 'classes', 'payments'])
      .meta({ id: 'NotificationCategory' }),
    title: z.string(),
    body: z.string(),
    subject: subjectSchema.nullable(),
    createdAt: instantSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'InboxNotification' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const deviceInputSchema = z.object({
  deviceToken: createTextSchema(MAX_DEVICE_TOKEN_LENGTH),
});
