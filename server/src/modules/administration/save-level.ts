import { randomUUID } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import {
  insertLevel,
  listLevels,
  listSkillIds,
  lockLevel,
  replaceSkills,
  updateLevelRow,
} from './level-queries.ts';
import { lockProgram } from './program-queries.ts';
import type { LevelInput, NewLevel } from './program-schemas.ts';

async function saveSkills(context: Context, levelId: string, skills: LevelInput['skills']) {
  const unusedSkillIds = new Set(await listSkillIds(context.database, levelId));
  for (const [index, { id }] of skills.entries()) {
    if (id !== undefined && !unusedSkillIds.delete(id)) {
      const detail = `skill ${id} is repeated or belongs to another level`;
      throw httpProblems.createForField(`skills.${index}.name`, 'invalid', detail);
    }
  }
  await replaceSkills(context.database, levelId, skills, context.now);
}

/** Adds a level above the program's highest. A repeat of `id` edits the level. */
export function createLevel(
  context: Context,
  programId: string,
  { id = randomUUID(), name, skills }: NewLevel,
) {
  return runInTransaction(context, async (context) => {
    requireFound(await lockProgram(context.database, programId), 'program');
    const levels = await listLevels(context.database, programId);
    if (levels.some((level) => level.id === id)) return updateLevel(context, id, { name, skills });

    const order = (levels.at(-1)?.order ?? 0) + 1;
    const level = await insertLevel(context.database, { id, programId, name, order });
    if (!level)
      throw httpProblems.createForField('id', 'invalid', "id names another program's level");
    await saveSkills(context, level.id, skills);
    return level;
  });
}

export function updateLevel(context: Context, levelId: string, { name, skills }: LevelInput) {
  return runInTransaction(context, async (context) => {
    requireFound(await lockLevel(context.database, levelId), 'level');
    await updateLevelRow(context.database, levelId, { name });
    await saveSkills(context, levelId, skills);
    return { id: levelId };
  });
}
