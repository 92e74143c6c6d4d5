import type { Area } from '../types';

export type BillingParams = object;

export const billingArea: Area = {};
