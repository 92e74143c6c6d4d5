import { defineProblems } from '../../http/problem.ts';

export const scoringProblems = defineProblems({
  match_not_playable: 409,
  match_has_events: 409,
  score_differs_from_log: 409,
  result_already_locked: 409,
  shootout_winner_required: 422,
  correction_reason_required: 422,
});
