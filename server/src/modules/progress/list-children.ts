import type { UserContext } from '../../context.ts';
import { toChildResponse } from '../children/get-child.ts';
import { listCurrentLevels } from './level-queries.ts';
import { listEnrolledClasses, listOwnChildren } from './queries.ts';
import { DISCIPLINES } from './schemas.ts';

/** Each child lists the disciplines in which they have a level or a class. */
export async function listChildren({ database, user, today }: UserContext) {
  const children = await listOwnChildren(database, user.id);
  const childIds = children.map(({ id }) => id);
  const [levels, classes] = await Promise.all([
    listCurrentLevels(database, childIds),
    listEnrolledClasses(database, childIds),
  ]);

  return children.map((child) => ({
    ...toChildResponse(child, today),
    disciplines: DISCIPLINES.flatMap((discipline) => {
      const isMatch = (row: { childId: string; discipline: string }) =>
        row.childId === child.id && row.discipline === discipline;
      const level = levels.find(isMatch) ?? null;
      return level || classes.some(isMatch) ? { discipline, level } : [];
    }),
  }));
}
