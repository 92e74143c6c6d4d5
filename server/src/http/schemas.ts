import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { httpProblems } from './problem.ts';

/** Parses to lower case, as PostgreSQL returns it, so that IDs compare as strings. */
export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso.date();

/** A date in a request. The bounds keep date arithmetic within four-digit years. */
export const inputDateSchema = dateSchema.refine(
  (date) => date >= '1900-01-01' && date <= '2100-12-31',
  'date must be between 1900-01-01 and 2100-12-31',
);

/** HH:mm at the venue. */
export const timeSchema = z.iso.time({ precision: -1 });

/** An instant from the phone's clock in a request, within the bounds of `inputDateSchema`. */
export const inputInstantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (instant) => inputDateSchema.safeParse(instant.slice(0, 10)).success,
    'instant must be between 1900-01-01 and 2100-12-31',
  );

/** An instant in a response. It is sent with the venue's offset. */
export const instantSchema = z.coerce
  .date<Date | string>()
  .meta({ type: 'string', format: 'date-time' });

/** An amount in a request, up to $100,000. */
export const centsSchema = z.int().min(0).max(10_000_000);

export const noContentSchema = z.void();

export const disciplineSchema = z
  .enum(['swimming', 'diving', 'water_polo'])
  .meta({ id: 'Discipline' });

/** Trimmed text that PostgreSQL can store. A `minLength` of 0 allows empty text. */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'text must not contain a NUL character or a lone surrogate',
    );
}

/** Why an administrator made a change; recorded in the audit log. */
export const reasonSchema = createTextSchema(500);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

function parsePhoneNumber(text: string) {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'AU', extract: false });
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

function isAustralianMobile(text: string): boolean {
  const phoneNumber = parsePhoneNumber(text);
  return phoneNumber?.country === 'AU' && phoneNumber.getType() === 'MOBILE';
}

const toE164 = (text: string) => parsePhoneNumber(text)?.number ?? text;

/** An Australian mobile number as typed; parses to E.164. */
export const mobileSchema = createTextSchema(40)
  .refine(
    (text) => text === '' || isAustralianMobile(text),
    httpProblems.createIssue('invalid_mobile', 'value is not an Australian mobile number'),
  )
  .overwrite(toE164);

/** A mobile or landline number as typed; parses to E.164. */
export const phoneSchema = createTextSchema(40)
  .refine(
    (text) => text === '' || parsePhoneNumber(text) !== undefined,
    httpProblems.createIssue('invalid_phone', 'value is not a valid phone number'),
  )
  .overwrite(toE164);
