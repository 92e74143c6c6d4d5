import type { Messages } from './types';

export const scoringMessages = {
  match_not_playable: "This match isn't being played, so it can't be scored.",
  match_has_events: 'This match already has events. Delete them first.',
  score_differs_from_log: ({ storedScore }) =>
    `Events from another phone make the score ${storedScore}. Check the log, then finalise again.`,
  result_already_locked: ({ storedScore }) =>
    `The result is already ${storedScore}. Open the match to correct it.`,
  shootout_winner_required: "This match can't end level. Say who won the shoot-out.",
  correction_reason_required: 'Say why the result is changing.',
} satisfies Messages;
