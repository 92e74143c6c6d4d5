import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  mobileSchema,
  phoneSchema,
} from '../../http/schemas.ts';

const notifyPrefsSchema = z
  .object({ news: z.boolean(), events: z.boolean(), classes: z.boolean(), payments: z.boolean() })
  .meta({ id: 'NotifyPrefs' });

/** The app caches this on disk, so the emergency contact has a request of its own. */
export const profileSchema = z
  .object({
    id: idSchema,
    role: z.enum(['parent', 'coach', 'admin']).meta({ id: 'Role' }),
    email: z.string(),
    fullName: z.string(),
    mobile: z.string(),
    notifyPrefs: notifyPrefsSchema,
    childCount: z.int(),
    setupStep: z
      .enum(['confirm_email', 'details', 'first_child'])
      .nullable()
      .meta({ description: 'The next step of Profile Setup; null once it is complete' }),
    schoolName: z.string(),
    serverTime: instantSchema,
  })
  .meta({ id: 'Profile' });

export const emergencyContactSchema = z
  .object({ emergencyName: z.string(), emergencyPhone: z.string() })
  .meta({ id: 'OwnEmergencyContact' });

export const profileInputSchema = z
  .object({
    fullName: createTextSchema(100),
    mobile: mobileSchema,
    emergencyName: createTextSchema(100),
    emergencyPhone: phoneSchema,
  })
  .meta({ id: 'ProfileInput' });

export const notifyPrefsInputSchema = notifyPrefsSchema
  .partial()
  .refine((prefs) => Object.keys(prefs).length > 0, 'body must set at least one toggle');

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type NotifyPrefsInput = z.infer<typeof notifyPrefsInputSchema>;
