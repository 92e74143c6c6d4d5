import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const profileSchema = z
  .object({
    id: idSchema,
    role: z.enum(['parent', 'coach', 'admin']).meta({ id: 'Role' }),
    email: z.string(),
    fullName: z.string(),
    mobile: z.string(),
    notifyPrefs: z
      .object({
        news: z.boolean(),
        events: z.boolean(),
        classes: z.boolean(),
        payments: z.boolean(),
      })
      .meta({ id: 'NotifyPrefs' }),
    childCount: z.int(),
    setupStep: z
      .enum(['confirm_email', 'details', 'first_child'])
      .nullable()
      .meta({ description: 'The next step of Profile Setup; null once it is complete' }),
    schoolName: z.string(),
    serverTime: instantSchema,
  })
  .meta({ id: 'Profile' });
