import type { Area } from '../types';

export type CompetitionsParams = {
  /** With `childId`, the screen opens on that child's season. */
  Team: { teamId: string; childId?: string };
  Competitions: undefined;
  Competition: { competitionId: string };
  CompetitionEditor: { competitionId?: string } | undefined;
  TeamEditor: { competitionId: string; teamId?: string };
  /** `round` is the initial round of a new match. */
  MatchEditor: { competitionId: string; matchId?: string; round?: number };
  DrawImport: { competitionId: string };
  Venues: undefined;
};

export const competitionsArea: Area = {};
