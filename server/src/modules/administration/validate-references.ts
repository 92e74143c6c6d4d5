import type { Database } from '../../database/connection.ts';
import { administrationProblems } from './problems.ts';
import {
  findActiveStaffMember,
  findUnarchivedLevel,
  findUnarchivedRecord,
} from './reference-queries.ts';

interface References {
  coachId: string | null;
  programId: string;
  levelId?: string | null;
  termId?: string;
}

/** Returns `record`, or refuses the ID in the input named `field`. */
export function requireReference<T>(record: T | undefined, field: string): T {
  if (record !== undefined) return record;
  const detail = `${field} refers to a record that is unknown, archived or deactivated`;
  throw administrationProblems.createForField(field, 'reference_unavailable', detail, { field });
}

/**
 * Checks the records that a class or camp refers to. Call it before locking the class or camp.
 * A reference that is unchanged from `saved` is not checked, so that history stays editable.
 */
export async function validateReferences(
  database: Database,
  { coachId, programId, levelId, termId }: References,
  saved?: References,
): Promise<void> {
  const hasNewProgram = programId !== saved?.programId;
  if (coachId && coachId !== saved?.coachId) {
    requireReference(await findActiveStaffMember(database, coachId), 'coachId');
  }
  if (hasNewProgram) {
    requireReference(await findUnarchivedRecord(database, 'programs', programId), 'programId');
  }
  if (levelId && (hasNewProgram || levelId !== saved?.levelId)) {
    requireReference(await findUnarchivedLevel(database, programId, levelId), 'levelId');
  }
  if (termId && termId !== saved?.termId) {
    requireReference(await findUnarchivedRecord(database, 'terms', termId), 'termId');
  }
}
