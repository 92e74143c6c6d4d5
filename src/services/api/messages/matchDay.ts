import type { Messages } from './types';

export const matchDayMessages = {
  child_not_team_candidate: "One of those children isn't enrolled in this team's classes any more.",
  stand_down_end_in_past: 'Choose today or a later date.',
  match_replies_closed: 'Replies for this match have closed. Please tell the coach directly.',
  match_has_no_bus: "There's no bus for this match.",
  match_roll_not_open: 'The roll opens on the day of the match.',
  team_sheet_locked: "This match is over, so its team sheet can't be changed.",
  team_sheet_already_published:
    'This team sheet is already published. Publish your changes instead.',
  team_sheet_empty: 'Select at least one player.',
  team_sheet_too_many_players: ({ playerLimit }) => `Select ${playerLimit} players or fewer.`,
  team_sheet_duplicate_cap: 'Two players have the same cap number.',
  team_sheet_duplicate_player: 'A player is on the sheet twice.',
  team_sheet_multiple_captains: 'Choose one captain.',
  player_not_in_team: "One of those players isn't in the team any more.",
  player_over_age: ({ childName }) => `${childName} is over the age limit for this competition.`,
  player_stood_down: ({ childName }) => `${childName} is stood down on the day of this match.`,
  player_on_opposing_sheet: ({ childName }) => `${childName} is on the other team's sheet.`,
} satisfies Messages;
