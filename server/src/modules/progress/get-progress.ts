import type { Context, UserContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { addDays } from '../../time/dates.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { getChild } from '../children/get-child.ts';
import { listLevelChanges, listNotes, listSkillProgress } from './assessment-history.ts';
import { listLevels, type Level } from './level-queries.ts';
import {
  listAssessments,
  listAttendanceCounts,
  listEnrolledClasses,
  listTeams,
} from './queries.ts';
import { DISCIPLINES } from './schemas.ts';

const RECENT_PROMOTION_DAY_COUNT = 14;

type ProgressRecords = Awaited<ReturnType<typeof loadRecords>>;

async function loadRecords(database: Database, childId: string) {
  const [levels, assessments, attendanceCounts, classes, teams] = await Promise.all([
    listLevels(database, DISCIPLINES),
    listAssessments(database, childId),
    listAttendanceCounts(database, childId),
    listEnrolledClasses(database, [childId]),
    listTeams(database, childId),
  ]);
  return { levels, assessments, attendanceCounts, classes, teams };
}

function filterRecords(records: ProgressRecords, discipline: Discipline): ProgressRecords {
  const isMatch = (row: { discipline: Discipline }) => row.discipline === discipline;
  return {
    levels: records.levels.filter(isMatch),
    assessments: records.assessments.filter(isMatch),
    attendanceCounts: records.attendanceCounts.filter(isMatch),
    classes: records.classes.filter(isMatch),
    teams: discipline === 'water_polo' ? records.teams : [],
  };
}

function getProgramPosition(levels: Level[], level: Level) {
  const programLevels = levels.filter(
    (other) => other === level || (other.programId === level.programId && !other.isArchived),
  );
  return { position: programLevels.indexOf(level) + 1, levelCount: programLevels.length };
}

/** A first placement counts as a promotion; a correction to a lower level does not. */
function isRecentPromotion(levelHistory: { rank: number; date: string }[], today: string) {
  const [latestChange, previousChange] = levelHistory.toReversed();
  if (!latestChange || latestChange.date < addDays(today, -RECENT_PROMOTION_DAY_COUNT))
    return false;
  return !previousChange || previousChange.rank < latestChange.rank;
}

/** Membership outlasts a season, so a finished season shows only until there is a new one. */
function filterSeasonTeams(teams: ProgressRecords['teams'], today: string) {
  const unfinishedTeams = teams.filter(({ endDate }) => endDate >= today);
  return unfinishedTeams.length > 0 ? unfinishedTeams : teams.slice(0, 1);
}

function summariseRecords({ today, timeZone }: Context, records: ProgressRecords) {
  const { levels, assessments, classes, teams } = records;
  const [attendance] = records.attendanceCounts;
  const levelHistory = listLevelChanges(levels, assessments, timeZone);
  const level = levelHistory.at(-1)?.level;
  const latestAssessment = assessments.at(-1);
  return {
    level: level
      ? {
          ...level,
          ...getProgramPosition(levels, level),
          isRecentPromotion: isRecentPromotion(levelHistory, today),
          isEnrolledAtLevel: classes.some(({ levelId }) => levelId === level.id),
        }
      : null,
    skills: level ? listSkillProgress(level, assessments, timeZone) : [],
    lastAssessedDate: latestAssessment ? getVenueDate(latestAssessment.createdAt, timeZone) : null,
    attendancePercent: attendance
      ? Math.round((100 * attendance.presentCount) / attendance.markedCount)
      : null,
    levelHistory,
    notes: listNotes(assessments, timeZone),
    teams: filterSeasonTeams(teams, today),
  };
}

function hasActivity({ assessments, attendanceCounts, classes, teams }: ProgressRecords) {
  return [assessments, attendanceCounts, classes, teams].some((rows) => rows.length > 0);
}

export async function getProgress(context: UserContext, childId: string) {
  const child = await getChild(context, childId);
  const allRecords = await loadRecords(context.database, childId);
  const disciplines = DISCIPLINES.flatMap((discipline) => {
    const records = filterRecords(allRecords, discipline);
    return hasActivity(records) ? { discipline, ...summariseRecords(context, records) } : [];
  });
  return { child, disciplines };
}
