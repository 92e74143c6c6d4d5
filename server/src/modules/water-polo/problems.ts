import { defineProblems } from '../../http/problem.ts';

export const waterPoloProblems = defineProblems({
  team_name_taken: 409,
  team_has_matches: 409,
  team_has_members: 409,
  venue_name_taken: 409,
  match_already_played: 409,
  match_has_replies: 409,
  match_teams_identical: 422,
  match_outside_season: 422,
  time_after_match_start: 422,
  bus_after_arrival: 422,
  adjustment_is_zero: 422,
  draw_has_errors: 422,
});
