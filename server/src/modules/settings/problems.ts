import { defineProblems } from '../../http/problem.ts';

export const settingsProblems = defineProblems({
  invalid_abn: 422,
  invalid_time_zone: 422,
  coordinates_incomplete: 422,
});
