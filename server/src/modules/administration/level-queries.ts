import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

export function lockLevel(database: Database, levelId: string) {
  return database
    .selectFrom('levels')
    .selectAll()
    .where('id', '=', levelId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listLevels(database: Database, programId: string) {
  return database
    .selectFrom('levels')
    .selectAll()
    .where('programId', '=', programId)
    .orderBy('order')
    .execute();
}

/** Returns undefined if `values.id` is in use. */
export function insertLevel(database: Database, values: Insertable<DB['levels']>) {
  return database
    .insertInto('levels')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateLevelRow(
  database: Database,
  levelId: string,
  values: Updateable<DB['levels']>,
) {
  await database.updateTable('levels').set(values).where('id', '=', levelId).execute();
}

export async function updateLevelOrder(database: Database, levelIds: string[]) {
  await database
    .updateTable('levels')
    .set({ order: sql`array_position(${levelIds}::uuid[], id)` })
    .where('id', 'in', levelIds)
    .execute();
}

export async function listSkillIds(database: Database, levelId: string): Promise<string[]> {
  const skills = await database
    .selectFrom('skills')
    .select('id')
    .where('levelId', '=', levelId)
    .execute();
  return skills.map((skill) => skill.id);
}

/** Makes `skills` the level's checklist. Other skills are archived, so that their ticks remain. */
export async function replaceSkills(
  database: Database,
  levelId: string,
  skills: { id?: string; name: string }[],
  now: Date,
) {
  await database
    .updateTable('skills')
    .set({ archivedAt: now })
    .where('levelId', '=', levelId)
    .where('archivedAt', 'is', null)
    .execute();
  if (skills.length === 0) return;
  await database
    .insertInto('skills')
    .values(skills.map((skill, index) => ({ ...skill, levelId, order: index + 1 })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        name: eb.ref('excluded.name'),
        order: eb.ref('excluded.order'),
        archivedAt: null,
      })),
    )
    .execute();
}
