import { MatchRollScreen } from '../../screens/coach/matchRoll/MatchRollScreen';
import { AddTeamMembersScreen } from '../../screens/coach/teamMembers/AddTeamMembersScreen';
import { StandDownScreen } from '../../screens/coach/teamMembers/StandDownScreen';
import { TeamMemberScreen } from '../../screens/coach/teamMembers/TeamMemberScreen';
import { TeamMembersScreen } from '../../screens/coach/teamMembers/TeamMembersScreen';
import { TeamSheetScreen } from '../../screens/coach/teamSheet/TeamSheetScreen';
import { MatchDetailScreen } from '../../screens/common/match/MatchDetailScreen';
import type { Area } from '../types';

export type MatchDayParams = {
  MatchDetail: { matchId: string };
  MatchRoll: { matchId: string; teamId: string };
  TeamSheet: { matchId: string; teamId: string };
  TeamMembers: { teamId: string };
  TeamMember: { teamId: string; childId: string };
  AddTeamMembers: { teamId: string };
  StandDown: { teamId: string; childId: string; firstName: string; isStoodDown: boolean };
};

export const matchDayArea: Area = {
  everyone: { MatchDetail: MatchDetailScreen },
  staff: {
    MatchRoll: MatchRollScreen,
    TeamSheet: TeamSheetScreen,
    TeamMembers: TeamMembersScreen,
    TeamMember: TeamMemberScreen,
    AddTeamMembers: AddTeamMembersScreen,
    StandDown: StandDownScreen,
  },
};
