import type { Area } from '../types';

export type ReportsParams = object;

export const reportsArea: Area = {};
