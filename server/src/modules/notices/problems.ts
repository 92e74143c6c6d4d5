import { defineProblems } from '../../http/problem.ts';

export const noticeProblems = defineProblems({ no_recipients: 409 });
