import { AssessmentScreen } from '../../screens/coach/assessment/AssessmentScreen';
import { ClassesScreen } from '../../screens/coach/classes/ClassesScreen';
import { CampRosterScreen } from '../../screens/coach/roster/CampRosterScreen';
import { RosterScreen } from '../../screens/coach/roster/RosterScreen';
import { ChildDetailScreen } from '../../screens/parent/children/ChildDetailScreen';
import { ChildrenScreen } from '../../screens/parent/children/ChildrenScreen';
import type { Schema } from '../../services/api/types';
import type { Area } from '../types';

export type CoachingParams = {
  ChildDetail: { childId: string; discipline?: Schema<'Discipline'> };
  Roster: { sessionId: string };
  CampRoster: { campId: string };
  Assessment: {
    childId: string;
    discipline: Schema<'Discipline'>;
    /** Offered as the first placement of a child who has no level. */
    suggestedLevelId?: string;
  };
};

export const coachingArea: Area = {
  tabs: { Classes: ClassesScreen, Children: ChildrenScreen },
  everyone: { ChildDetail: ChildDetailScreen },
  staff: { Roster: RosterScreen, CampRoster: CampRosterScreen, Assessment: AssessmentScreen },
};
