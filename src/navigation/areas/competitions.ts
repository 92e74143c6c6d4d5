import type { Area } from '../types';

export type CompetitionsParams = object;

export const competitionsArea: Area = {};
