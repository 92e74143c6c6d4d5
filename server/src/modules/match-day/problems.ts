import { defineProblems } from '../../http/problem.ts';

export const matchDayProblems = defineProblems({
  child_not_team_candidate: 422,
  stand_down_end_in_past: 422,
  match_replies_closed: 409,
  match_has_no_bus: 409,
  match_roll_not_open: 409,
  team_sheet_locked: 409,
  team_sheet_already_published: 409,
  team_sheet_empty: 422,
  team_sheet_too_many_players: 422,
  team_sheet_duplicate_cap: 422,
  team_sheet_duplicate_player: 422,
  team_sheet_multiple_captains: 422,
  player_not_in_team: 422,
  player_over_age: 422,
  player_stood_down: 422,
  player_on_opposing_sheet: 422,
});
