import { defineProblems } from '../../http/problem.ts';

export const newsProblems = defineProblems({
  not_an_image: 422,
  image_expired: 422,
  event_deleted: 422,
});
