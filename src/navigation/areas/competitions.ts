import { CompetitionEditorScreen } from '../../screens/admin/competitions/CompetitionEditorScreen';
import { CompetitionScreen } from '../../screens/admin/competitions/CompetitionScreen';
import { CompetitionsScreen } from '../../screens/admin/competitions/CompetitionsScreen';
import { MatchEditorScreen } from '../../screens/admin/competitions/MatchEditorScreen';
import { TeamEditorScreen } from '../../screens/admin/competitions/TeamEditorScreen';
import { VenuesScreen } from '../../screens/admin/competitions/VenuesScreen';
import { DrawImportScreen } from '../../screens/admin/drawImport/DrawImportScreen';
import { TeamsScreen } from '../../screens/coach/teams/TeamsScreen';
import { TeamScreen } from '../../screens/common/team/TeamScreen';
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

export const competitionsArea: Area = {
  tabs: { Teams: TeamsScreen },
  everyone: { Team: TeamScreen },
  admin: {
    Competitions: CompetitionsScreen,
    Competition: CompetitionScreen,
    CompetitionEditor: CompetitionEditorScreen,
    TeamEditor: TeamEditorScreen,
    MatchEditor: MatchEditorScreen,
    DrawImport: DrawImportScreen,
    Venues: VenuesScreen,
  },
};
