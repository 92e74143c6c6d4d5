import { defineProblems } from '../../http/problem.ts';

export const reportProblems = defineProblems({ export_too_large: 422 });
