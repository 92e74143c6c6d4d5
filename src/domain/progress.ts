import { formatDate } from './dates';
import { formatCount, joinDetails } from './text';

interface CurrentLevel {
  levelName: string;
  skillCount: number;
  achievedSkillCount: number;
}

/** Such as "Junior · 6 of 8 skills". */
export function formatLevelSummary(level: CurrentLevel | null): string {
  if (!level) return 'No level yet';
  const { levelName, skillCount, achievedSkillCount } = level;
  return joinDetails(
    levelName,
    skillCount > 0 && `${achievedSkillCount} of ${formatCount(skillCount, 'skill')}`,
  );
}

export function formatRemainingSkills(remainingCount: number): string {
  return remainingCount === 0 ? 'All skills done' : `${formatCount(remainingCount, 'skill')} to go`;
}

/** Includes the year when `date` is not in the year of `today`. */
export function formatPastDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

/** Remaining skills first, in their own order; then achieved skills, latest first. */
export function sortSkills<Skill extends { achievedDate: string | null }>(
  skills: Skill[],
): Skill[] {
  const achievedSkills = skills
    .filter((skill) => skill.achievedDate !== null)
    .sort((first, second) => String(second.achievedDate).localeCompare(String(first.achievedDate)));
  return [...skills.filter((skill) => skill.achievedDate === null), ...achievedSkills];
}
