import { getVenueDate } from '../../time/venue-time.ts';
import type { Level } from './level-queries.ts';
import type { Assessment } from './queries.ts';

// `assessments` are one child's in one discipline, oldest first; `levels` are that discipline's.

/** The skills of `level`. A skill's state comes from the latest assessment that changed it. */
export function listSkillProgress(level: Level, assessments: Assessment[], timeZone: string) {
  const changes = assessments.flatMap(({ skillChanges, createdAt }) =>
    skillChanges.map((change) => ({ createdAt, ...change })),
  );
  return level.skills.map((skill) => {
    const latestChange = changes.findLast(({ skillId }) => skillId === skill.id);
    const achievedDate = latestChange?.isAchieved
      ? getVenueDate(latestChange.createdAt, timeZone)
      : null;
    return { ...skill, achievedDate };
  });
}

export function listLevelChanges(levels: Level[], assessments: Assessment[], timeZone: string) {
  return assessments.flatMap(({ id, promotedToLevelId, createdAt }) => {
    const rank = levels.findIndex((level) => level.id === promotedToLevelId);
    const level = levels[rank];
    if (!level) return [];
    return {
      assessmentId: id,
      level,
      levelName: level.name,
      rank,
      date: getVenueDate(createdAt, timeZone),
    };
  });
}

/** Newest first. */
export function listNotes(assessments: Assessment[], timeZone: string) {
  return assessments
    .flatMap(({ id, note, coachName, createdAt }) =>
      note === null ? [] : { id, text: note, coachName, date: getVenueDate(createdAt, timeZone) },
    )
    .reverse();
}

/** The lowest level above `levelId` that is not archived; it can be in another program. */
export function findNextLevel(levels: Level[], levelId: string): Level | undefined {
  const rank = levels.findIndex(({ id }) => id === levelId);
  return levels.slice(rank + 1).find((level) => !level.isArchived);
}
