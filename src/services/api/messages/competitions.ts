import type { Messages } from './types';

export const competitionsMessages = {
  team_name_taken: 'This competition already has a team with that name.',
  team_has_matches: "This team is in the draw, so it can't be deleted. Delete its matches first.",
  team_has_members: "This team still has players. Remove them before making it another school's.",
  venue_name_taken: "There's already a venue with that name. It may be archived.",
  match_already_played: "This match has been played, so it can't be deleted or given other teams.",
  match_has_replies:
    'Our team already has replies or a team sheet for this match. Cancel it and add a new match instead.',
  match_teams_identical: "A team can't play itself.",
  match_outside_season: "Choose a date within the competition's season.",
  time_after_match_start: 'Players need to arrive before the start.',
  bus_after_arrival: 'The bus needs to leave before the team arrives.',
  adjustment_is_zero: 'Enter the points to add or take away, not 0.',
  draw_has_errors: "Some rows can't be read any more. Choose the file again to see which.",
} satisfies Messages;
