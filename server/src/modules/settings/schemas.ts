import { z } from 'zod';

export const settingsSchema = z
  .object({
    schoolName: z.string(),
    venueName: z.string(),
    venueAddress: z.string(),
    venueLatitude: z.number().nullable(),
    venueLongitude: z.number().nullable(),
    timeZone: z.string(),
    contactEmail: z.string(),
    contactPhone: z.string(),
    abn: z.string(),
    enrolmentTerms: z.string(),
  })
  .meta({ id: 'Settings' });
