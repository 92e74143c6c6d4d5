import type { Area } from '../types';

export type CoachingParams = object;

export const coachingArea: Area = {};
