import type { Area } from '../types';

export type MatchDayParams = object;

export const matchDayArea: Area = {};
