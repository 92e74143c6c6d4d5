import type { AccessCases } from '../access-case.ts';

export const noticesCases: AccessCases = {};
