import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.ts';
import { matchVenueSchema } from './match-summary-schemas.ts';

export const MAX_VENUE_NAME_LENGTH = 80;

export const venueSchema = matchVenueSchema
  .extend({ isArchived: z.boolean() })
  .meta({ id: 'CompetitionVenue' });

export const venueInputSchema = z
  .object({
    name: createTextSchema(MAX_VENUE_NAME_LENGTH),
    address: createTextSchema(200, 0),
    isArchived: z.boolean(),
  })
  .meta({ id: 'CompetitionVenueInput' });

export type VenueInput = z.infer<typeof venueInputSchema>;
