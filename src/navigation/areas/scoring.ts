import type { Area } from '../types';

export type ScoringParams = object;

export const scoringArea: Area = {};
