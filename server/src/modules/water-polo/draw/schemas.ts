import { z } from 'zod';
import { instantSchema } from '../../../http/schemas.ts';
import { matchStageSchema, matchSummarySchema } from '../match-summary-schemas.ts';

const drawColumnSchema = z
  .enum(['round', 'date', 'time', 'home', 'away', 'venue', 'arrival', 'bus', 'notes'])
  .meta({ id: 'DrawColumn' });

export type DrawColumn = z.infer<typeof drawColumnSchema>;

const drawErrorSchema = z
  .object({
    /** As a spreadsheet numbers it; null for an error of the whole file. */
    rowNumber: z.int().nullable(),
    code: z.enum([
      'no_header',
      'no_matches',
      'too_many_rows',
      'missing_column',
      'repeated_column',
      'unclosed_quote',
      'extra_cells',
      'not_utf8',
      'missing_value',
      'too_long',
      'unreadable_round',
      'unreadable_date',
      'ambiguous_year',
      'wrong_weekday',
      'outside_season',
      'unreadable_time',
      'ambiguous_time',
      'time_out_of_order',
      'same_team',
      'repeated_match',
    ]),
    column: drawColumnSchema.nullable(),
    /** The cell as written. For `repeated_match`, the number of the earlier row. */
    value: z.string(),
  })
  .meta({ id: 'DrawError' });

export type DrawError = z.infer<typeof drawErrorSchema>;

const drawFields = {
  homeTeamName: z.string(),
  startsAt: instantSchema,
  venueName: z.string().nullable(),
};

const previewMatchSchema = z
  .object({
    rowNumber: z.int(),
    /** `locked` is a started or cancelled match that differs from the file and stays as it is. */
    action: z.enum(['create', 'update', 'unchanged', 'locked']),
    round: z.int(),
    stage: matchStageSchema,
    ...drawFields,
    /** Null for a bye. */
    awayTeamName: z.string().nullable(),
    isSchoolMatch: z.boolean(),
    /** The stored match; null for a new one. */
    previous: z.object(drawFields).nullable(),
  })
  .meta({ id: 'DrawPreviewMatch' });

export const drawPreviewSchema = z
  .object({
    /** A file with any error cannot be imported. */
    errors: z.array(drawErrorSchema),
    matches: z.array(previewMatchSchema),
    newTeamNames: z.array(z.string()),
    newVenueNames: z.array(z.string()),
    ignoredHeadings: z.array(z.string()),
    /** Subheadings, footers and finals whose teams are not known yet. */
    skippedRows: z.array(z.object({ rowNumber: z.int(), text: z.string() })),
    /** Unplayed matches in the file's rounds that the file does not list. They are kept. */
    unlistedMatches: z.array(matchSummarySchema),
  })
  .meta({ id: 'DrawPreview' });

export const drawImportResultSchema = z
  .object({ createdCount: z.int(), updatedCount: z.int() })
  .meta({ id: 'DrawImportResult' });
