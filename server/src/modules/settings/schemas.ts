import moment from 'moment-timezone';
import { z } from 'zod';
import { createTextSchema, emailSchema, phoneSchema } from '../../http/schemas.ts';
import { formatAbn, isValidAbn } from './abn.ts';
import { settingsProblems } from './problems.ts';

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

const abnSchema = createTextSchema(20)
  .refine(
    (text) => text === '' || isValidAbn(text),
    settingsProblems.createIssue('invalid_abn', 'abn must be 11 digits with a valid checksum'),
  )
  .overwrite(formatAbn);

const timeZoneNames = new Set(moment.tz.names());

const timeZoneSchema = createTextSchema(64).refine(
  (name) => timeZoneNames.has(name),
  settingsProblems.createIssue('invalid_time_zone', 'timeZone is not an IANA time zone'),
);

function createCoordinateIssue(field: string) {
  const detail = 'venueLatitude and venueLongitude must both be numbers or both be null';
  return settingsProblems.createIssue('coordinates_incomplete', detail, field);
}

export const settingsInputSchema = z
  .object({
    schoolName: createTextSchema(100),
    venueName: createTextSchema(100),
    venueAddress: createTextSchema(200),
    venueLatitude: z.number().min(-90).max(90).nullable(),
    venueLongitude: z.number().min(-180).max(180).nullable(),
    timeZone: timeZoneSchema,
    contactEmail: emailSchema,
    contactPhone: phoneSchema,
    abn: abnSchema,
    enrolmentTerms: createTextSchema(10_000),
  })
  .refine(
    (input) => input.venueLatitude !== null || input.venueLongitude === null,
    createCoordinateIssue('venueLatitude'),
  )
  .refine(
    (input) => input.venueLongitude !== null || input.venueLatitude === null,
    createCoordinateIssue('venueLongitude'),
  )
  .meta({ id: 'SettingsInput' });

export type SettingsInput = z.infer<typeof settingsInputSchema>;
