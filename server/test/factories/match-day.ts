import type { FactoryTarget, Overrides } from './factory.ts';
import { createFamily } from './users.ts';
import { createTeamMember } from './water-polo.ts';
import { createClass } from './catalogue.ts';
import { createEnrolment } from './enrolments.ts';

/** A water polo class in the default term, linked to `team`. */
export async function createLinkedClass(
  target: FactoryTarget,
  team: { id: string },
  overrides?: Overrides<'classes'>,
) {
  const classRow = await createClass(target, overrides);
  await target.database
    .insertInto('teamClasses')
    .values({ teamId: team.id, classId: classRow.id })
    .execute();
  return classRow;
}

/** A family whose child is enrolled in a water polo class and is a member of `team`. */
export async function createPlayer(
  target: FactoryTarget,
  team: { id: string },
  childOverrides?: Overrides<'children'>,
) {
  const { parent, child } = await createFamily(target, childOverrides);
  const classRow = await createClass(target);
  const enrolment = await createEnrolment(target, { childId: child.id, classId: classRow.id });
  await createTeamMember(target, team, child);
  return { parent, child, classRow, enrolment };
}

/** A published sheet on which `children` wear caps 1, 2, 3 and so on. Cap 1 is the goalkeeper. */
export async function createPublishedSheet(
  { database, clock }: FactoryTarget,
  match: { id: string },
  team: { id: string },
  children: { id: string }[],
): Promise<void> {
  const key = { matchId: match.id, teamId: team.id };
  await database
    .insertInto('teamSheets')
    .values({ ...key, publishedAt: clock.getNow() })
    .execute();
  await database
    .insertInto('teamSheetPlayers')
    .values(
      children.map((child, index) => ({
        ...key,
        childId: child.id,
        capNumber: index + 1,
        isGoalkeeper: index === 0,
      })),
    )
    .execute();
}

export async function createStandDown(
  { database }: FactoryTarget,
  child: { id: string },
  endDate: string,
): Promise<void> {
  await database
    .insertInto('standDowns')
    .values({ childId: child.id, reason: 'concussion', note: 'Head knock at training', endDate })
    .execute();
}
