import type { Context } from '../../context.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { requireFound } from '../../http/problem.ts';
import { waterPoloProblems } from './problems.ts';
import { insertVenue, updateVenueRow } from './venue-queries.ts';
import type { VenueInput } from './venue-schemas.ts';

function toColumns({ isArchived, ...columns }: VenueInput, now: Date) {
  return { ...columns, archivedAt: isArchived ? now : null };
}

function rethrowDuplicateName(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw waterPoloProblems.createForField('name', 'venue_name_taken', 'a venue has this name');
}

export function createVenue({ database, now }: Context, input: VenueInput) {
  return insertVenue(database, toColumns(input, now)).catch(rethrowDuplicateName);
}

export async function updateVenue({ database, now }: Context, venueId: string, input: VenueInput) {
  const columns = toColumns(input, now);
  const venue = await updateVenueRow(database, venueId, columns).catch(rethrowDuplicateName);
  requireFound(venue, 'venue');
}
