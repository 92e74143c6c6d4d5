import type { AccessCases } from '../access-case.ts';

export const billingCases: AccessCases = {};
