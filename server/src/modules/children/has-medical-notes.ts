import { sql } from 'kysely';

/** The flag that lists of `children` select, so that the notes themselves are never cached. */
export const hasMedicalNotes = sql<boolean>`children.medical_notes is not null`;
