import type { Schema } from '../../services/api/types';
import type { Area } from '../types';

export type CoachingParams = {
  ChildDetail: { childId: string };
  Roster: { sessionId: string };
  CampRoster: { campId: string };
  Assessment: {
    childId: string;
    discipline: Schema<'Discipline'>;
    /** Offered as the first placement of a child who has no level. */
    suggestedLevelId?: string;
  };
};

export const coachingArea: Area = {};
